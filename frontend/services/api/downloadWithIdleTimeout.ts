import { REQUEST_TIMEOUT_MS } from '@lapidex/domain';
import type { DownloadOptions, FileStore } from '../services';

/** Downloads `url` to `path`, and aborts when no byte arrives for `REQUEST_TIMEOUT_MS`. */
export async function downloadWithIdleTimeout(
  files: FileStore,
  url: string,
  path: string,
  { headers, onProgress }: Omit<DownloadOptions, 'signal'>,
): Promise<void> {
  const abortController = new AbortController();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimeout();
  try {
    await files.downloadFile(url, path, {
      headers,
      signal: abortController.signal,
      onProgress: (bytesWritten) => {
        restartTimeout();
        onProgress?.(bytesWritten);
      },
    });
  } finally {
    clearTimeout(timeoutId);
  }
}
