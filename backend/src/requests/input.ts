import type { z } from 'zod';
import { ApiError } from '../utils/apiError.ts';

/** Returns `input` parsed by `schema`, or throws a 400 that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName = 'body'): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new ApiError('invalid_request', issue.message, { field: issue.path.join('.') || inputName });
}
