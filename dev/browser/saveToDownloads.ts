import type { FileStore } from '@/services/services';

/** Stands in for the share sheet: the browser downloads the file at `path`. */
export function saveToDownloads(files: FileStore, path: string): void {
  const link = document.createElement('a');
  link.href = files.getUri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}
