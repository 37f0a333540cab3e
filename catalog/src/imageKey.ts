import type { CatalogStone, Color, Habit, Luster } from '@lapidex/domain';

export type Finish = 'metallic' | 'glassy' | 'dull';

const FINISH_BY_LUSTER: Record<Luster, Finish> = {
  metallic: 'metallic',
  submetallic: 'metallic',
  vitreous: 'glassy',
  adamantine: 'glassy',
  resinous: 'glassy',
  greasy: 'glassy',
  pearly: 'glassy',
  silky: 'dull',
  waxy: 'dull',
  dull: 'dull',
};

type AppearanceFields = Pick<CatalogStone, 'habit' | 'colors' | 'luster'>;

/** The traits that determine the illustration shared by further species. */
export interface SharedAppearance {
  habit: Habit;
  color: Color;
  finish: Finish;
}

/** Returns the first habit, color and luster class of `stone`. A stone without a recorded habit is drawn `massive`. */
export function getSharedAppearance(stone: AppearanceFields): SharedAppearance {
  const [habit = 'massive'] = stone.habit;
  const [color] = stone.colors;
  const [luster] = stone.luster;
  if (!color || !luster) throw new Error('stone.colors and stone.luster must not be empty');
  return { habit, color, finish: FINISH_BY_LUSTER[luster] };
}

/** Returns `<habit>-<color>-<finish>`, the `imageKey` of a further species. A curated stone's key is its id. */
export function createSharedImageKey(stone: AppearanceFields): string {
  const { habit, color, finish } = getSharedAppearance(stone);
  return `${habit}-${color}-${finish}`;
}
