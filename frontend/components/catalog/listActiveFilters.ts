import {
  FILTER_FIELDS,
  type FilterField,
  formatHardness,
  getSelectedValues,
  HOME_TESTS,
  type HomeTest,
  type StoneFilters,
  toggleFilterValue,
} from '@lapidex/domain';
import { PROPERTY_TERMS } from '@/constants/propertyTerms';
import { VALUE_TERMS, type ValueTerm } from '@/constants/valueTerms';
import type { FilterSection } from './filterSections';

const NEGATIVE_RESULT_LABELS: Record<HomeTest, string> = {
  fizzesVinegar: 'No fizz in vinegar',
  magnetic: 'Not magnetic',
  uvFluorescent: 'No glow under UV',
};

export interface ActiveFilter extends Pick<ValueTerm, 'label' | 'swatchColor'> {
  section: FilterSection;
  /** The filters without this one. */
  remainingFilters: StoneFilters;
}

function listValueFilters(filters: StoneFilters, field: FilterField): ActiveFilter[] {
  return getSelectedValues(filters, field).map((value) => ({
    ...VALUE_TERMS[field][value],
    section: field,
    remainingFilters: toggleFilterValue(filters, field, value),
  }));
}

function listHardnessFilters({ hardness, ...remainingFilters }: StoneFilters): ActiveFilter[] {
  if (!hardness) return [];
  return [{ label: `Hardness ${formatHardness(hardness)}`, section: 'hardness', remainingFilters }];
}

function listHomeTestFilters(filters: StoneFilters): ActiveFilter[] {
  return HOME_TESTS.filter((homeTest) => filters[homeTest] !== undefined).map((homeTest) => ({
    label: filters[homeTest] ? PROPERTY_TERMS[homeTest].label : NEGATIVE_RESULT_LABELS[homeTest],
    section: 'homeTests',
    remainingFilters: { ...filters, [homeTest]: undefined },
  }));
}

/** Returns one entry for each removable chip. */
export function listActiveFilters(filters: StoneFilters): ActiveFilter[] {
  return [
    ...FILTER_FIELDS.flatMap((field) => listValueFilters(filters, field)),
    ...listHardnessFilters(filters),
    ...listHomeTestFilters(filters),
  ];
}
