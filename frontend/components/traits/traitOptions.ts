import { capitalizeText, type Trait, type TraitSelection } from '@lapidex/domain';
import { HABIT_TERMS, LUSTER_TERMS, type PicturedTerm, TEXTURE_TERMS } from '@/constants/traitTerms';

type PicturedTrait = Exclude<Trait, 'color'>;

export const PICTURED_TERMS: Record<PicturedTrait, Record<string, PicturedTerm>> = {
  luster: LUSTER_TERMS,
  habit: HABIT_TERMS,
  texture: TEXTURE_TERMS,
};

export const TRAIT_PROMPTS: Record<Trait, string> = {
  color: 'What color is it?',
  luster: 'How does it shine?',
  habit: 'What shape is it?',
  texture: 'How does it look up close?',
};

/** Returns the everyday words for the value of `trait`, such as "Green & white", or null when it is skipped. */
export function formatTraitValue(selection: TraitSelection, trait: Trait): string | null {
  if (trait === 'color') return capitalizeText(selection.color?.join(' & ') ?? '') || null;
  const value = selection[trait];
  return value ? PICTURED_TERMS[trait][value].label : null;
}
