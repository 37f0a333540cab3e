import { delMany, entries, set } from 'idb-keyval';
import type { FileStore } from '@/services/services';
import { createMemoryFileStore, type FileContents } from '../memoryFileStore';

/** Keeps every file in memory, because `getUri` is synchronous, and persists it in IndexedDB. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const contents: FileContents = new Map(await entries<string, Uint8Array<ArrayBuffer>>());
  const objectUrls = new WeakMap<Uint8Array, string>();

  return createMemoryFileStore(contents, {
    getUri(path) {
      const bytes = contents.get(path);
      if (!bytes) return '';
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
    readUri: async (uri) => (await fetch(uri)).bytes(),
    onWrite: set,
    onDelete: delMany,
  });
}
