import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';

export function readYamlFile<Content>(filePath: string, schema: z.ZodType<Content>): Content {
  const result = schema.safeParse(parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
