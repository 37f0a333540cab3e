import { readFileSync } from 'node:fs';
import { catalogStoneSchema, type CatalogStone } from '@lapidex/domain';
import { STONES_PATH } from './paths.ts';

export { IMAGE_DIRECTORY, THUMBNAIL_DIRECTORY } from './paths.ts';

/** Reads and validates the built catalog. The records are sorted by id. */
export function loadCatalogStones(): CatalogStone[] {
  return catalogStoneSchema.array().parse(JSON.parse(readFileSync(STONES_PATH, 'utf8')));
}
