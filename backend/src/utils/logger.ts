import { ApiError } from './apiError.ts';

export interface Logger {
  info(line: string): void;
  error(line: string): void;
}

/** Logs only the stack trace, because an error's other properties can hold query parameters or a request body. */
export function logError(logger: Logger, summary: string, error: unknown): void {
  const rootError = error instanceof ApiError ? (error.details.cause ?? error) : error;
  logger.error(`${summary}: ${rootError instanceof Error ? rootError.stack : rootError}`);
}
