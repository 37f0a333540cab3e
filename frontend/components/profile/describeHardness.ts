import { type HardnessRange, REFERENCE_HARDNESS } from '@lapidex/domain';

const { fingernail, coin, glass, quartz } = REFERENCE_HARDNESS;

/** Returns one sentence that compares the range with everyday materials. */
export function describeHardness({ mohsMin, mohsMax }: HardnessRange): string {
  if (mohsMin > quartz) return 'Harder than glass, and even than quartz.';
  if (mohsMin > glass) return 'Harder than glass.';
  if (mohsMax > glass) return 'Its hardest pieces are harder than glass.';
  if (mohsMax === glass) return 'At most as hard as glass.';
  if (mohsMin > coin) return 'Harder than a copper coin, softer than glass.';
  if (mohsMax >= coin) return 'Close to a copper coin, and softer than glass.';
  if (mohsMin > fingernail) return 'Harder than a fingernail, softer than a copper coin.';
  if (mohsMax >= fingernail) return 'Close to a fingernail, and softer than a copper coin.';
  return 'Softer than a fingernail.';
}
