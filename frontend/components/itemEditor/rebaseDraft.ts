import type { ItemDraft } from '@/services/collection/localItem';

/**
 * Applies the fields that differ between `initialDraft` and `editedDraft` to `storedItem`, so that a save keeps
 * what another phone changed in the other fields while the editor was open.
 */
export function rebaseDraft(
  initialDraft: ItemDraft,
  editedDraft: ItemDraft,
  storedItem: ItemDraft | undefined,
): ItemDraft {
  if (!storedItem) return editedDraft;
  const editedFields = Object.entries(editedDraft).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialDraft[name as keyof ItemDraft]),
  );
  return { ...storedItem, ...Object.fromEntries(editedFields) };
}
