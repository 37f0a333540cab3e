import { FILTER_FIELDS, type FilterField } from '@lapidex/domain';
import { SECTION_TITLES } from '@/constants/profileTerms';
import { PROPERTY_TERMS } from '@/constants/propertyTerms';

export type FilterSection = FilterField | 'hardness' | 'homeTests';

/** The sections that need no knowledge of geology. They come first, and each has a shortcut chip. */
export const SHORTCUT_SECTIONS: readonly FilterSection[] = [
  'colors',
  'hardness',
  'homeTests',
  'luster',
  'rarity',
];

export const FILTER_SECTIONS: readonly FilterSection[] = [
  ...new Set([...SHORTCUT_SECTIONS, ...FILTER_FIELDS]),
];

export function getFilterSectionTitle(section: FilterSection): string {
  return section === 'homeTests' ? SECTION_TITLES.homeTests : PROPERTY_TERMS[section].label;
}
