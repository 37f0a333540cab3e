import { type ErrorResponse, errorResponseSchema } from '@lapidex/domain';
import { AxiosError } from 'axios';

/** `unreachable` and `timeout` mean that no response arrived. `rejected` is a 4xx and `serverError` a 5xx. */
type ApiErrorKind = 'unreachable' | 'timeout' | 'rejected' | 'serverError';

function getErrorKind({ response, code }: AxiosError): ApiErrorKind {
  if (code === AxiosError.ETIMEDOUT) return 'timeout';
  // A connection that breaks during a successful response's body has that response's status.
  if (!response || response.status < 400) return 'unreachable';
  return response.status >= 500 ? 'serverError' : 'rejected';
}

/** The error with which every request of the API client rejects. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  /** Undefined when the response is not the backend's, such as a proxy's error page. */
  readonly details: ErrorResponse['error'] | undefined;
  readonly dateHeader: string | undefined;

  constructor(axiosError: AxiosError) {
    super(
      `${axiosError.config?.method?.toUpperCase()} ${axiosError.config?.url} failed: ${axiosError.message}`,
    );
    this.name = 'ApiError';
    this.kind = getErrorKind(axiosError);
    this.status = axiosError.response?.status;
    this.dateHeader = axiosError.response?.headers.date;
    this.details = errorResponseSchema.safeParse(axiosError.response?.data).data?.error;
  }
}
