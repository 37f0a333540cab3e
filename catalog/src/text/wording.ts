import type { Color, Habit, Luster } from '@lapidex/domain';
import type { UnlinkedStone } from '../build/stoneFields.ts';

/** The fields of a record that its text is composed from. */
export type StoneFacts = Omit<
  UnlinkedStone,
  'summary' | 'recognitionTips' | 'lookalikes' | 'traditions' | 'imageKey'
>;

export const COLOR_ADJECTIVES: Partial<Record<Color, string>> = { gold: 'brassy', silver: 'silvery' };

export const LUSTER_ADJECTIVES: Record<Luster, string> = {
  vitreous: 'glassy',
  metallic: 'metallic',
  submetallic: 'nearly metallic',
  adamantine: 'diamond-like',
  resinous: 'resin-like',
  waxy: 'waxy',
  greasy: 'greasy',
  pearly: 'pearly',
  silky: 'silky',
  dull: 'dull',
};

export const HABIT_NOUNS: Record<Habit, string> = {
  prismatic: 'column-shaped crystals',
  pyramidal: 'pyramid-shaped crystals',
  tabular: 'flat crystals',
  bladed: 'blades',
  acicular: 'needles',
  fibrous: 'fibers',
  radiating: 'radiating clusters',
  cubic: 'cube-shaped crystals',
  octahedral: 'eight-faced crystals',
  dodecahedral: 'twelve-faced crystals',
  rhombohedral: 'slanted blocks',
  micaceous: 'thin flakes',
  botryoidal: 'rounded clusters',
  dendritic: 'branching growths',
  encrusting: 'crusts',
  nodular: 'lumps',
  granular: 'grains',
  massive: 'shapeless masses',
};

const CONJUNCTION_FORMAT = new Intl.ListFormat('en-US', { type: 'conjunction' });
const DISJUNCTION_FORMAT = new Intl.ListFormat('en-US', { type: 'disjunction' });

export function joinWithAnd(items: string[]): string {
  return CONJUNCTION_FORMAT.format(items);
}

export function joinWithOr(items: string[]): string {
  return DISJUNCTION_FORMAT.format(items);
}

export function formatHardness({ mohsMin, mohsMax }: StoneFacts): string {
  return mohsMin === mohsMax ? `${mohsMin}` : `${mohsMin}–${mohsMax}`;
}

/** Whether a tip may suggest scratching, streaking or wetting `stone`. */
export function isSafeToTest(stone: StoneFacts): boolean {
  return stone.hazards.length === 0;
}
