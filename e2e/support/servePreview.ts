import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { startHttpServer } from '@lapidex/backend/utils/httpServer';
import express from 'express';
import { CACHE_DIRECTORY, CAMERA_FEED_PATH, createStonePhoto } from './samplePhotos.ts';

const DEV_DIRECTORY = path.join(import.meta.dirname, '../../dev');
const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

function exportPreview(): void {
  const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expoCliPath, 'export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/**
 * Exports the browser preview and serves it at `PREVIEW_URL`, unless that variable already names a running one.
 * Resolves to the function that stops the server.
 */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(CAMERA_FEED_PATH, await createStonePhoto('amethyst'));
  if (process.env.PREVIEW_URL) return undefined;

  exportPreview();
  const app = express();
  app.use(express.static(PREVIEW_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));
  const server = await startHttpServer(app, 0, '127.0.0.1');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.port}`;
  return () => server.close();
}
