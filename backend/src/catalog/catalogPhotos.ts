import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createSlug, type CatalogStone } from '@lapidex/domain';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { CatalogSources } from './catalogBundle.ts';

const CREDITS_FILE_NAME = 'credits.csv';

const textSchema = z.string().min(1);
const creditSchema = z.object({
  file: textSchema,
  label: textSchema,
  author: textSchema,
  license: textSchema,
});
type Credit = z.infer<typeof creditSchema>;

async function readCredits(photoDirectory: string): Promise<Credit[]> {
  const creditsPath = path.join(photoDirectory, CREDITS_FILE_NAME);
  const rows: unknown = parse(await readFile(creditsPath), {
    columns: true,
    bom: true,
    skipEmptyLines: true,
    trim: true,
  });
  const credits = z.array(creditSchema).safeParse(rows);
  if (!credits.success) throw new Error(`${creditsPath} is invalid:\n${z.prettifyError(credits.error)}`);

  const fileNames = new Set(await readdir(photoDirectory));
  const missingCredit = credits.data.find(({ file }) => !fileNames.has(file));
  if (missingCredit) {
    throw new Error(`${creditsPath} lists "${missingCredit.file}", which is not in that directory.`);
  }
  return credits.data;
}

/** Adds `photo` to each stone whose name or alias is a label in the credits file of `photoDirectory`. */
export async function addCatalogPhotos(
  sources: CatalogSources,
  photoDirectory: string,
): Promise<CatalogSources> {
  const credits = await readCredits(photoDirectory);
  const creditsBySlug = new Map(credits.map((credit) => [createSlug(credit.label), credit]));
  const stones: CatalogStone[] = [];
  const imagePaths = new Map(sources.imagePaths);

  for (const stone of sources.stones) {
    const slugs = [stone.id, ...stone.aliases.map(createSlug)];
    const credit = slugs.map((slug) => creditsBySlug.get(slug)).find(Boolean);
    if (credit) {
      const imageKey = `photo-${stone.id}`;
      imagePaths.set(imageKey, path.resolve(photoDirectory, credit.file));
      stones.push({ ...stone, photo: { imageKey, author: credit.author, license: credit.license } });
    } else {
      stones.push(stone);
    }
  }
  return { ...sources, stones, imagePaths };
}
