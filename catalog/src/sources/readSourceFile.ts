import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';

/** A row whose `NameColumn` is always present. */
export type SourceRow<NameColumn extends string = never> = Record<NameColumn, string> &
  Partial<Record<string, string>>;

function readCompressedText(directory: string, fileName: string): string {
  return gunzipSync(readFileSync(path.join(directory, `${fileName}.gz`))).toString('utf8');
}

export function readCsvSource<NameColumn extends string>(
  directory: string,
  fileName: string,
): SourceRow<NameColumn>[] {
  return parse(readCompressedText(directory, fileName), { columns: true, bom: true });
}

export function readJsonSource<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readCompressedText(directory, fileName)) as Content;
}
