import type { Luster, ObservedHabit, Texture, Trait } from '@lapidex/domain';

/** How the app presents a value of a vocabulary. */
export interface Term {
  /** The everyday word. */
  label: string;
  /** The geologist's word, when it differs. */
  technicalTerm?: string;
  explanation: string;
}

/** A term that the user can pick from pictures. The illustration of `exampleStoneId` shows it. */
export interface PicturedTerm extends Term {
  exampleStoneId: string;
}

/** Returns the everyday word followed by the geologist's, such as "Glassy (vitreous)". */
export function formatTerm({ label, technicalTerm }: Pick<Term, 'label' | 'technicalTerm'>): string {
  return technicalTerm ? `${label} (${technicalTerm})` : label;
}

export const TRAIT_TERMS: Record<Trait, Term> = {
  color: { label: 'Color', explanation: 'The main color of a clean surface in daylight.' },
  luster: { label: 'Luster', explanation: 'How the surface shines when you tilt it in the light.' },
  habit: { label: 'Habit', explanation: 'The shape that the stone or its crystals grew in.' },
  texture: { label: 'Texture', explanation: 'The grain or pattern that you see up close.' },
};

export const LUSTER_TERMS: Record<Luster, PicturedTerm> = {
  vitreous: {
    label: 'Glassy',
    technicalTerm: 'vitreous',
    explanation: 'Shines like broken glass.',
    exampleStoneId: 'quartz',
  },
  dull: { label: 'Dull', explanation: 'Has no shine, like chalk or a dry brick.', exampleStoneId: 'basalt' },
  metallic: {
    label: 'Metallic',
    explanation: 'Shines like polished metal and lets no light through.',
    exampleStoneId: 'pyrite',
  },
  waxy: { label: 'Waxy', explanation: 'Has the soft glow of a candle.', exampleStoneId: 'chalcedony' },
  pearly: {
    label: 'Pearly',
    explanation: 'Shimmers like the inside of a shell.',
    exampleStoneId: 'muscovite',
  },
  silky: {
    label: 'Silky',
    explanation: 'Has a sheen that slides along fine fibers.',
    exampleStoneId: 'satin-spar',
  },
  resinous: {
    label: 'Resin-like',
    technicalTerm: 'resinous',
    explanation: 'Glows like honey or hardened tree sap.',
    exampleStoneId: 'amber',
  },
  greasy: {
    label: 'Greasy',
    explanation: 'Looks as if it has a thin coat of oil.',
    exampleStoneId: 'serpentine',
  },
  submetallic: {
    label: 'Half-metallic',
    technicalTerm: 'submetallic',
    explanation: 'Shines weakly, like tarnished metal.',
    exampleStoneId: 'chromite',
  },
  adamantine: {
    label: 'Brilliant',
    technicalTerm: 'adamantine',
    explanation: 'Flashes more brightly than glass, like a diamond.',
    exampleStoneId: 'diamond',
  },
};

export const HABIT_TERMS: Record<ObservedHabit, PicturedTerm> = {
  massive: {
    label: 'Solid chunk',
    technicalTerm: 'massive',
    explanation: 'A lump that shows no crystal shape.',
    exampleStoneId: 'quartzite',
  },
  rounded: {
    label: 'Rounded',
    explanation: 'Worn into a pebble by water, which hides its natural shape.',
    exampleStoneId: 'concretion',
  },
  polished: {
    label: 'Polished',
    explanation: 'Tumbled or polished smooth, which hides its natural shape.',
    exampleStoneId: 'carnelian',
  },
  prismatic: {
    label: 'Columns',
    technicalTerm: 'prismatic',
    explanation: 'Long crystals with flat, parallel sides.',
    exampleStoneId: 'emerald',
  },
  pyramidal: {
    label: 'Pointed',
    technicalTerm: 'pyramidal',
    explanation: 'Crystals whose faces meet in a point.',
    exampleStoneId: 'amethyst',
  },
  cubic: {
    label: 'Cubes',
    technicalTerm: 'cubic',
    explanation: 'Box-shaped crystals with square corners.',
    exampleStoneId: 'fluorite',
  },
  granular: {
    label: 'Grains',
    technicalTerm: 'granular',
    explanation: 'Many small grains packed together, like sugar.',
    exampleStoneId: 'dunite',
  },
  tabular: {
    label: 'Plates',
    technicalTerm: 'tabular',
    explanation: 'Flat, wide crystals, like tiles.',
    exampleStoneId: 'wulfenite',
  },
  bladed: {
    label: 'Blades',
    technicalTerm: 'bladed',
    explanation: 'Long, flat crystals, like knife blades.',
    exampleStoneId: 'kyanite',
  },
  acicular: {
    label: 'Needles',
    technicalTerm: 'acicular',
    explanation: 'Thin, stiff crystals, like pins.',
    exampleStoneId: 'natrolite',
  },
  fibrous: {
    label: 'Fibers',
    technicalTerm: 'fibrous',
    explanation: 'Hair-thin crystals that lie side by side.',
    exampleStoneId: 'chrysotile',
  },
  radiating: {
    label: 'Sprays',
    technicalTerm: 'radiating',
    explanation: 'Crystals that fan out from one center.',
    exampleStoneId: 'aragonite',
  },
  octahedral: {
    label: 'Eight-sided',
    technicalTerm: 'octahedral',
    explanation: 'Two four-sided pyramids joined base to base.',
    exampleStoneId: 'spinel',
  },
  dodecahedral: {
    label: 'Twelve-sided',
    technicalTerm: 'dodecahedral',
    explanation: 'Ball-like crystals with twelve or more flat faces.',
    exampleStoneId: 'almandine',
  },
  rhombohedral: {
    label: 'Slanted blocks',
    technicalTerm: 'rhombohedral',
    explanation: 'Crystals like a box pushed over to one side.',
    exampleStoneId: 'iceland-spar',
  },
  micaceous: {
    label: 'Sheets',
    technicalTerm: 'micaceous',
    explanation: 'Thin layers that peel apart like pages.',
    exampleStoneId: 'biotite',
  },
  botryoidal: {
    label: 'Bubbly',
    technicalTerm: 'botryoidal',
    explanation: 'Rounded bumps, like a bunch of grapes.',
    exampleStoneId: 'malachite',
  },
  dendritic: {
    label: 'Branching',
    technicalTerm: 'dendritic',
    explanation: 'Grows like a fern, a twig or a wire.',
    exampleStoneId: 'copper',
  },
  encrusting: {
    label: 'Crust',
    technicalTerm: 'encrusting',
    explanation: 'A thin coating on another rock.',
    exampleStoneId: 'carnotite',
  },
  nodular: {
    label: 'Lumps',
    technicalTerm: 'nodular',
    explanation: 'Knobby lumps that grew inside another rock.',
    exampleStoneId: 'turquoise',
  },
  faceted: {
    label: 'Cut gem',
    technicalTerm: 'faceted',
    explanation: 'Cut by a jeweler, which hides its natural shape.',
    exampleStoneId: 'cubic-zirconia',
  },
};

export const TEXTURE_TERMS: Record<Texture, PicturedTerm> = {
  crystalline: {
    label: 'Crystalline',
    explanation: 'Flat crystal faces catch the light.',
    exampleStoneId: 'citrine',
  },
  smooth: { label: 'Smooth', explanation: 'No grain at all, like glass or wax.', exampleStoneId: 'obsidian' },
  'fine-grained': {
    label: 'Fine-grained',
    explanation: 'Grains the size of sand or smaller.',
    exampleStoneId: 'limestone',
  },
  'coarse-grained': {
    label: 'Coarse-grained',
    explanation: 'Interlocking grains that are easy to see.',
    exampleStoneId: 'granite',
  },
  banded: { label: 'Banded', explanation: 'Stripes or rings of different colors.', exampleStoneId: 'agate' },
  layered: { label: 'Layered', explanation: 'Built of thin beds or flaky sheets.', exampleStoneId: 'shale' },
  mottled: {
    label: 'Spotted',
    technicalTerm: 'mottled',
    explanation: 'Spots, patches or veins of another color.',
    exampleStoneId: 'unakite',
  },
  porous: {
    label: 'Full of holes',
    technicalTerm: 'porous',
    explanation: 'Pitted with bubbles or pores, like a sponge.',
    exampleStoneId: 'scoria',
  },
  fragmental: {
    label: 'Cemented bits',
    technicalTerm: 'fragmental',
    explanation: 'Pebbles, chips or shells stuck together.',
    exampleStoneId: 'conglomerate',
  },
  fibrous: {
    label: 'Fibrous',
    explanation: 'Fine threads or splinters run through it.',
    exampleStoneId: 'tigers-eye',
  },
  earthy: { label: 'Earthy', explanation: 'Powdery or crumbly, like dried mud.', exampleStoneId: 'limonite' },
};
