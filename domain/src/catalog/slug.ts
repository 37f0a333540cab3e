/** Lowercases `text` and removes its accents and apostrophes. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’`´ʼ]/g, '');
}

/** Returns the stone id for `name`, such as `tigers-eye` for "Tiger's eye". */
export function createSlug(name: string): string {
  return foldText(name)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}
