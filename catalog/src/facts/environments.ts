import type { Formation } from '@lapidex/domain';

interface Environment {
  /** The paragenetic modes of the IMA list that describe this environment. */
  modes: number[];
  /** Null when none of the four formation types describes it. */
  formation: Formation | null;
  /** Completes "It forms ...". */
  phrase: string;
}

function defineEnvironment(modes: number[], formation: Formation | null, phrase: string): Environment {
  return { modes, formation, phrase };
}

/** In the order in which a summary names them: the environments that characterize a mineral best come first. */
export const ENVIRONMENTS = {
  evaporite: defineEnvironment([25], 'sedimentary', 'where salty water dries up'),
  'lava-cavity': defineEnvironment([10], 'hydrothermal', 'in gas cavities in lava'),
  'ore-vein': defineEnvironment([12, 15, 33], 'hydrothermal', 'in ore deposits laid down by hot water'),
  pegmatite: defineEnvironment([34], 'igneous', 'in very coarse granite (pegmatite)'),
  'alkaline-rock': defineEnvironment([35], 'igneous', 'in sodium- or potassium-rich igneous rocks'),
  weathering: defineEnvironment([47], 'sedimentary', 'where older minerals weather near the surface'),
  'high-pressure': defineEnvironment([39], 'metamorphic', 'in rocks squeezed at great depth'),
  regional: defineEnvironment([40], 'metamorphic', 'in rocks changed by mountain building'),
  contact: defineEnvironment([31], 'metamorphic', 'in rocks baked by nearby magma'),
  'metamorphosed-ore': defineEnvironment([32], 'metamorphic', 'in metal-rich metamorphic rocks'),
  'mafic-rock': defineEnvironment([7, 8, 37], 'igneous', 'in dark igneous rocks'),
  granite: defineEnvironment([19], 'igneous', 'in granitic rocks'),
  'felsic-lava': defineEnvironment([20], 'igneous', 'in silica-rich lavas'),
  carbonatite: defineEnvironment([36], 'igneous', 'in rare igneous rocks that rise from the mantle'),
  serpentinite: defineEnvironment([13], 'metamorphic', 'in serpentine rock'),
  fumarole: defineEnvironment([11, 45], 'igneous', 'around volcanic gas vents'),
  'hot-spring': defineEnvironment([14], 'hydrothermal', 'around hot springs'),
  'hydrothermal-alteration': defineEnvironment([46], 'hydrothermal', 'where hot water alters rock'),
  pyrometamorphic: defineEnvironment([9, 51], 'metamorphic', 'in rocks scorched by lava or natural fires'),
  sediment: defineEnvironment([17, 24, 42], 'sedimentary', 'within sediments'),
  soil: defineEnvironment([48], 'sedimentary', 'in deeply weathered soils'),
  guano: defineEnvironment([52], 'sedimentary', 'in bat or bird droppings (guano)'),
  ophiolite: defineEnvironment([38], null, 'in slabs of old ocean floor'),
  meteorite: defineEnvironment([3, 4, 5, 6], null, 'in the rocks that reach us as meteorites'),
  impact: defineEnvironment([30], 'metamorphic', 'where meteorites strike'),
  'aqueous-alteration': defineEnvironment([16, 22, 23], null, 'where water alters earlier minerals'),
  'coal-fire': defineEnvironment([54], null, 'on burning mine dumps'),
  mine: defineEnvironment([55], null, 'in old mine workings'),
};

export type EnvironmentId = keyof typeof ENVIRONMENTS;
export const ENVIRONMENT_IDS = Object.keys(ENVIRONMENTS) as EnvironmentId[];
