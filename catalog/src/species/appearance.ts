import type { Color, Habit, Texture } from '@lapidex/domain';
import { uniq } from 'es-toolkit';
import type { Species } from './species.ts';

const TEXTURE_BY_HABIT: Record<Habit, Texture> = {
  prismatic: 'crystalline',
  pyramidal: 'crystalline',
  tabular: 'crystalline',
  bladed: 'crystalline',
  cubic: 'crystalline',
  octahedral: 'crystalline',
  dodecahedral: 'crystalline',
  rhombohedral: 'crystalline',
  acicular: 'fibrous',
  fibrous: 'fibrous',
  radiating: 'fibrous',
  micaceous: 'layered',
  botryoidal: 'smooth',
  nodular: 'smooth',
  dendritic: 'mottled',
  granular: 'coarse-grained',
  encrusting: 'fine-grained',
  massive: 'fine-grained',
};

const METALLIC_COLORS: Partial<Record<Color, Color>> = { white: 'silver', yellow: 'gold' };
const NONMETALLIC_COLORS: Partial<Record<Color, Color>> = { silver: 'gray', gold: 'yellow' };

export function deriveTextures(habit: Habit[]): Texture[] {
  return uniq(habit.map((value) => TEXTURE_BY_HABIT[value]));
}

/** The vocabulary reserves gold and silver for metallic stones, which the sources call yellow and white. */
export function matchColorsToLuster({ colors, luster }: Species): Color[] {
  const replacements = luster[0] === 'metallic' ? METALLIC_COLORS : NONMETALLIC_COLORS;
  return uniq(colors.map((color) => replacements[color] ?? color));
}
