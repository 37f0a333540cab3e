import { ApiError } from './api/apiError';

/** The statuses whose messages the backend writes for users. */
const USER_MESSAGE_STATUSES = [401, 409, 429];

/** The texts of a full disk in SQLite, Android and iOS. Expo's modules give these errors no common code. */
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

export const STORAGE_FULL_MESSAGE = 'Your phone is out of storage. Free up some space and try again.';

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

/** Returns the sentence to show a user for `error`. It is never the error's own text. */
export function getErrorMessage(
  error: unknown,
  defaultMessage = 'Something went wrong. Please try again.',
): string {
  if (isStorageFullError(error)) return STORAGE_FULL_MESSAGE;
  if (!(error instanceof ApiError)) return defaultMessage;
  if (error.kind === 'serverError') return 'Lapidex is having trouble right now. Try again in a moment.';
  if (error.status === undefined || error.kind !== 'rejected')
    return "Can't reach Lapidex. Check your connection and try again.";
  return error.details && USER_MESSAGE_STATUSES.includes(error.status)
    ? error.details.message
    : defaultMessage;
}
