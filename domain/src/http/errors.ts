import { z } from 'zod';

/** Every error code of the API, with its HTTP status. Messages of 401, 409 and 429 are written for users. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_photo: 400,
  invalid_receipt: 400,
  /** `updatedAt` is ahead of the server's clock. The phone restamps the item once. */
  future_timestamp: 400,
  /** The error's `photoKeys` are not the caller's. The phone uploads those photos again. */
  unknown_photo_key: 400,
  /** The bearer token is missing, expired or revoked. No other 401 ends the phone's session. */
  invalid_session: 401,
  invalid_credentials: 401,
  quota_exceeded: 402,
  angle_limit_exceeded: 402,
  not_found: 404,
  email_taken: 409,
  subscription_in_use: 409,
  storage_limit_exceeded: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  not_configured: 503,
  server_busy: 503,
  /** The database, a store or an identity provider did not respond. */
  service_unavailable: 503,
  deadline_exceeded: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;
export const ERROR_CODES = Object.keys(ERROR_STATUSES) as ErrorCode[];

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    /** The path of the invalid field, such as `notes` or `photoKeys.2`. */
    field: z.string().optional(),
    photoKeys: z.array(z.string()).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
