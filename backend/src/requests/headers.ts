import type { Request } from 'express';
import { z } from 'zod';
import { parseInput } from './input.ts';

export function readUuidHeader(request: Request, headerName: string): string {
  const schema = z.uuid(`The ${headerName} header must be a UUID.`).toLowerCase();
  return parseInput(schema, request.get(headerName), headerName);
}
