import type { Request } from 'express';
import { z } from 'zod';
import { ApiError } from '../utils/apiError.ts';

const { localeError: getDefaultMessage } = z.locales.en();

const jsonBodySchema = z.looseObject({}, 'Expected a JSON object with Content-Type: application/json.');

/**
 * Returns `input` parsed by `schema`, or throws a 400 that names the first invalid field. A message that `schema`
 * defines is sent unchanged, because a form can show it.
 */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName = 'body'): Output {
  const formatPath = (path: PropertyKey[] = []): string => path.join('.') || inputName;
  const result = schema.safeParse(input, {
    error: (issue) => `${formatPath(issue.path)}: ${getDefaultMessage(issue)}`,
  });
  if (result.success) return result.data;

  const [{ message, path }] = result.error.issues;
  throw new ApiError('invalid_request', message, { field: formatPath(path) });
}

export function readJsonBody(request: Request): Record<string, unknown> {
  return parseInput(jsonBodySchema, request.body);
}

export function parseJsonBody<Output>(schema: z.ZodType<Output>, request: Request): Output {
  return parseInput(schema, readJsonBody(request));
}
