import { z } from 'zod';

const FOREIGN_KEY_VIOLATION = '23503';
/** Socket errors, and the SQLSTATE classes of connection failures, exhausted resources and shutdowns. */
const CONNECTION_ERROR_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08|53|57P)/;
/** pg reports these failures without a code. */
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|is not queryable|timeout exceeded when trying to connect/;

const errorFieldsSchema = z
  .object({ code: z.string().catch(''), message: z.string() })
  .catch({ code: '', message: '' });

export function isConnectionError(error: unknown): boolean {
  const { code, message } = errorFieldsSchema.parse(error);
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(message);
}

/** Every foreign key references `users`, so a violation means that the account was deleted during the request. */
export function isDeletedUserError(error: unknown): boolean {
  return errorFieldsSchema.parse(error).code === FOREIGN_KEY_VIOLATION;
}

/** A refused connection to a host with several addresses has a code and an empty message. */
export function describeDatabaseError(error: unknown): string {
  const { code, message } = errorFieldsSchema.parse(error);
  return message || code;
}
