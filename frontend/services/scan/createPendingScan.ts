import type { Services } from '../services';
import { getScanDirectory, type Scan } from './scan';

/** Copies the temporary photos at `photoUris` into the scan's own directory, and returns the unsaved scan. */
export async function createPendingScan(
  services: Services,
  userId: string | null,
  photoUris: readonly string[],
): Promise<Scan> {
  const id = services.createUuid();
  const photoPaths = await Promise.all(
    photoUris.map(async (uri, index) => {
      const path = `${getScanDirectory(id)}/${index}.jpg`;
      await services.files.importFile(uri, path);
      return path;
    }),
  );
  return {
    id,
    userId,
    createdAt: services.getCurrentTime().toISOString(),
    photoPaths,
    status: 'pending',
    failure: null,
    observed: null,
    analyzed: null,
    candidates: [],
    answers: [],
    chosenStoneId: null,
    isUnidentified: false,
  };
}
