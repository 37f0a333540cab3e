import type { QuestionTrait } from '@lapidex/domain';

interface TestInstruction {
  method: string;
  /** Set for a test that can mark the stone. The same tests can release dust from a hazardous one. */
  caution?: string;
}

export const TEST_INSTRUCTIONS: Record<QuestionTrait, TestInstruction> = {
  'hardnessAbove5.5': {
    method: "Drag a sharp corner across an old glass jar, and check that the mark won't rub off.",
    caution: 'This can chip a soft stone. Skip it for jewelry.',
  },
  fizzesVinegar: {
    method: 'Put a drop of white vinegar on a hidden spot, and watch for tiny bubbles for a minute.',
    caution: 'Vinegar can dull a polish. Rinse and dry the stone afterward.',
  },
  magnetic: { method: 'Hold a strong fridge magnet against the stone, and feel for a pull.' },
  heavy: {
    method:
      'Hold it in one hand and an ordinary pebble of the same size in the other, and say yes only if it is clearly heavier.',
  },
  streakColor: {
    method:
      'Rub a corner on the unglazed bottom of a mug or tile, and look at the powder; none at all counts as white.',
    caution: 'This wears a small spot on the stone. Skip it for jewelry.',
  },
};
