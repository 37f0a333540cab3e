import { createManualTraits, type TraitSelection } from '@lapidex/domain';
import type { Catalog } from '@/services/catalog/catalog';
import { createPendingScan } from '@/services/scan/createPendingScan';
import { rankScan } from '@/services/scan/rankScan';
import type { Application } from './application';
import { selectUserId } from './sessionStore';

/**
 * Saves a scan that is ranked from the traits that the user picked, and resolves to its id. It makes no request
 * and uses no quota. It gets copies of the photos at `photoPaths`, whose own scan stays queued.
 */
export async function describeStone(
  { services, stores }: Application,
  catalog: Catalog,
  selection: TraitSelection,
  photoPaths: readonly string[],
): Promise<string> {
  const photoUris = photoPaths.map((path) => services.files.getUri(path));
  const scan = await createPendingScan(services, selectUserId(stores.session.getState()), photoUris);
  await stores.history
    .getState()
    .addScan({ ...scan, ...rankScan(catalog, createManualTraits(selection), []) });
  return scan.id;
}
