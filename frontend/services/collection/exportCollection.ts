import { getStoneName } from '@lapidex/domain';
import Papa from 'papaparse';
import type { Services } from '../services';
import type { CollectionEntry } from './collectionEntry';
import { getUserDirectory } from './localItem';

const EXPORT_FILE_NAME = 'lapidex-collection.csv';
/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
/** A cell that a spreadsheet can evaluate. Papa Parse's default pattern misses one with several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

const COLUMNS: Record<string, (entry: CollectionEntry) => string | number | null | undefined> = {
  Name: ({ title }) => title,
  Stone: ({ item, stone }) => getStoneName(item.stoneId, stone),
  Family: ({ stone }) => stone?.family,
  'Where found': ({ item }) => item.foundPlace,
  'Date found': ({ item }) => item.foundDate,
  Cost: ({ item }) => item.cost,
  Currency: ({ item }) => (item.cost === null ? null : item.currency),
  'Gift from': ({ item }) => item.giftFrom,
  Notes: ({ item }) => item.notes,
  Photos: ({ item }) => item.photos.length,
  'Last edited': ({ item }) => item.updatedAt,
};

function formatCsv(entries: readonly CollectionEntry[]): string {
  const rows = entries.map((entry) => Object.values(COLUMNS).map((getCell) => getCell(entry)));
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PATTERN });
}

/** Opens the share sheet with `entries` as a CSV file. The file is deleted with the account of `userId`. */
export async function exportCollection(
  services: Services,
  userId: string,
  entries: readonly CollectionEntry[],
): Promise<void> {
  const path = `${getUserDirectory(userId)}/${EXPORT_FILE_NAME}`;
  await services.files.writeBytes(path, new TextEncoder().encode(formatCsv(entries)));
  await services.shareFile(path, 'text/csv');
}
