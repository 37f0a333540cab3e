import type { Request, Response } from 'express';
import { ApiError } from '../utils/apiError.ts';

const IMAGE_CACHE_CONTROL = 'public, max-age=86400';

/** Caches may store the response, and must revalidate it against the catalog version. */
function setVersionHeaders(response: Response, version: string): void {
  response.set({ 'Cache-Control': 'public, no-cache', ETag: `W/"${version}"` });
}

export function getVersion(request: Request, response: Response): void {
  response.json(request.dependencies.catalog.metadata);
}

export function downloadRecords(request: Request, response: Response): void {
  const { metadata, records, gzippedRecords } = request.dependencies.catalog;
  setVersionHeaders(response, metadata.version);
  response.type('json').vary('Accept-Encoding');
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzippedRecords);
  else response.send(records);
}

export function downloadThumbnails(request: Request, response: Response): void {
  const { metadata, thumbnailArchive } = request.dependencies.catalog;
  setVersionHeaders(response, metadata.version);
  response.type('zip').send(thumbnailArchive);
}

export function downloadImage(request: Request<{ key: string }>, response: Response): void {
  const imagePath = request.dependencies.catalog.imagePaths.get(request.params.key);
  if (!imagePath) throw new ApiError('not_found', 'The catalog has no image with this key.');
  // Without `dotfiles`, a deployment under a directory such as `.releases` would serve no image.
  response.set('Cache-Control', IMAGE_CACHE_CONTROL).sendFile(imagePath, { dotfiles: 'allow' });
}
