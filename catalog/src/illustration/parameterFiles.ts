import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readYamlFile } from '../readYamlFile.ts';
import { type RenderParameters, renderParametersSchema } from './renderParameters.ts';

const PARAMETER_DIRECTORY = path.join(import.meta.dirname, '../../data/illustrations');

export function readParameterFile<Content>(fileName: string, schema: z.ZodType<Content>): Content {
  return readYamlFile(path.join(PARAMETER_DIRECTORY, fileName), schema);
}

/** Returns the render parameters of the curated stones by stone id. */
export function loadCuratedParameters(): Map<string, RenderParameters> {
  const fileSchema = z.record(z.string(), renderParametersSchema);
  const fileNames = readdirSync(PARAMETER_DIRECTORY).filter((fileName) => fileName.endsWith('.yaml'));
  return new Map(fileNames.flatMap((fileName) => Object.entries(readParameterFile(fileName, fileSchema))));
}
