import { promisify } from 'node:util';
import { MAX_PHOTO_BYTES } from '@lapidex/domain';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { validatePhotoHeader } from '../services/photo.service.ts';
import { ApiError } from '../utils/apiError.ts';

/** The allowance for boundaries, part headers and text fields, which are ignored. */
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_PART_COUNT = 16;
const MAX_TEXT_FIELD_BYTES = 1024;

const upload = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, parts: MAX_PART_COUNT, fieldSize: MAX_TEXT_FIELD_BYTES },
});

function createPhotoSizeError(field: string): ApiError {
  return new ApiError('payload_too_large', `A photo exceeds the limit of ${MAX_PHOTO_BYTES} bytes.`, {
    field,
  });
}

function createPhotoCountError(field: string, maxCount: number): ApiError {
  const expectedCount = maxCount === 1 ? '1 photo' : `1 to ${maxCount} photos`;
  const message = `Expected ${expectedCount} in the multipart field "${field}", sent with a filename.`;
  return new ApiError('invalid_request', message, { field });
}

function convertUploadError(error: unknown, field: string, maxCount: number): ApiError {
  const code = error instanceof MulterError ? error.code : null;
  if (code === 'LIMIT_FILE_SIZE') return createPhotoSizeError(field);
  // A photo without a filename is parsed as an oversized text field.
  if (code === 'LIMIT_UNEXPECTED_FILE' || code === 'LIMIT_FIELD_VALUE') {
    return createPhotoCountError(field, maxCount);
  }
  return new ApiError('invalid_request', 'The multipart body is malformed or incomplete.', { field });
}

/** Reads 1 to `maxCount` photos from the multipart `field`, and checks their format, byte count and pixel count. */
export async function readPhotos(
  request: Request,
  response: Response,
  field: string,
  maxCount: number,
): Promise<Buffer[]> {
  const maxBodyBytes = maxCount * MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES;
  if (Number(request.get('Content-Length')) > maxBodyBytes) throw createPhotoSizeError(field);

  try {
    await promisify(upload.array(field, maxCount))(request, response);
  } catch (error) {
    throw convertUploadError(error, field, maxCount);
  }

  const photos = Array.isArray(request.files) ? request.files.map((file) => file.buffer) : [];
  if (photos.length === 0) throw createPhotoCountError(field, maxCount);
  await Promise.all(photos.map(validatePhotoHeader));
  return photos;
}
