import type { CollectionItemFields, CollectionItemPayload, ErrorCode, SyncState } from '@lapidex/domain';
import type { FileStore } from '../services';

export interface ItemPhoto {
  /** A path in the `FileStore`, which also identifies the photo within its item. */
  path: string;
  /** Null until the photo is uploaded. */
  key: string | null;
  /** False until a photo from another phone is downloaded to `path`. */
  hasLocalFile: boolean;
}

/** A collection item as this phone stores it. */
export interface LocalItem extends Omit<CollectionItemPayload, 'photoKeys'> {
  photos: ItemPhoto[];
  syncState: SyncState;
  /** The `updatedAt` of the last version that the server sent, or null when it has sent none. */
  serverUpdatedAt: string | null;
  /** The server's rejections of this version. `code` is that of the last one, and null for a proxy's. */
  rejection: { count: number; code: ErrorCode | null } | null;
}

/** A photo that is not part of an item yet. Saving copies the file at `sourceUri`. */
export interface NewPhoto {
  sourceUri: string;
}

export type DraftPhoto = ItemPhoto | NewPhoto;

/** What the editor saves. A new item has its `id` from the start, so saving twice cannot duplicate it. */
export interface ItemDraft extends CollectionItemFields {
  id: string;
  sourceScanId: string | null;
  photos: DraftPhoto[];
}

export function createEmptyDraft(id: string, currency: string): ItemDraft {
  return {
    id,
    stoneId: null,
    customName: '',
    photos: [],
    foundPlace: '',
    foundDate: null,
    cost: null,
    currency,
    giftFrom: '',
    notes: '',
    sourceScanId: null,
  };
}

export function isNewPhoto(photo: DraftPhoto): photo is NewPhoto {
  return 'sourceUri' in photo;
}

export function getPhotoId(photo: DraftPhoto): string {
  return isNewPhoto(photo) ? photo.sourceUri : photo.path;
}

/** Returns undefined until `photo` is downloaded. */
export function getPhotoUri(files: FileStore, photo: DraftPhoto): string | undefined {
  if (isNewPhoto(photo)) return photo.sourceUri;
  return photo.hasLocalFile ? files.getUri(photo.path) : undefined;
}

/** A sync can upload, download or remove `photo` while the editor holds it. A removed one is downloaded again. */
export function refreshPhoto(photo: ItemPhoto, storedItem: LocalItem | undefined): ItemPhoto {
  return storedItem?.photos.find(({ path }) => path === photo.path) ?? { ...photo, hasLocalFile: false };
}

export function getUserDirectory(userId: string): string {
  return `collections/${userId}`;
}

/** Items never share a file, so a photo that leaves its item can be deleted at once. */
export function getPhotoPath(userId: string, itemId: string, photoName: string): string {
  return `${getUserDirectory(userId)}/${itemId}-${photoName}.jpg`;
}

/** Returns `item` with `changes` applied to its photo at `path`, if it still has one. */
export function updatePhoto(item: LocalItem, path: string, changes: Partial<ItemPhoto>): LocalItem {
  const photos = item.photos.map((photo) => (photo.path === path ? { ...photo, ...changes } : photo));
  return { ...item, photos };
}
