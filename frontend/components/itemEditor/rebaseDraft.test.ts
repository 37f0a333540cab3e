import { expect, test } from 'vitest';
import { createEmptyDraft } from '@/services/collection/localItem';
import { rebaseDraft } from './rebaseDraft';

const initialDraft = createEmptyDraft('item-id', 'USD');
const editedDraft = { ...createEmptyDraft('item-id', 'USD'), notes: 'typed here' };

test('keeps a photo that another phone added while the editor was open', () => {
  const photos = [{ path: 'photo.jpg', key: 'photo-key', hasLocalFile: false }];

  expect(rebaseDraft(initialDraft, editedDraft, { ...initialDraft, photos }).photos).toEqual(photos);
});

test('prefers the edited value of a field that both phones changed', () => {
  const storedItem = { ...initialDraft, notes: 'typed elsewhere' };

  expect(rebaseDraft(initialDraft, editedDraft, storedItem).notes).toBe('typed here');
});

test('returns the whole draft when the item is new or deleted', () => {
  expect(rebaseDraft(initialDraft, editedDraft, undefined)).toEqual(editedDraft);
});
