import { COLORS, HABITS, type Luster } from '@lapidex/domain';
import { z } from 'zod';
import type { Finish, SharedAppearance } from '../imageKey.ts';
import { readParameterFile } from './parameterFiles.ts';
import { hexColorSchema, type Layer, type RenderParameters, shapeSchema } from './renderParameters.ts';

const shapesByHabit = readParameterFile(
  'presets/habits.yaml',
  z.record(z.enum(HABITS), shapeSchema.array().min(1)),
);
const shadesByColor = readParameterFile(
  'presets/colors.yaml',
  z.record(z.enum(COLORS), hexColorSchema.array().length(3)),
);

const LUSTER_BY_FINISH: Record<Finish, Luster> = { metallic: 'metallic', glassy: 'vitreous', dull: 'dull' };
const TARNISH_COLOR = '#626064';
const GLASSY_CLARITY = 0.55;
const CLARITY_BY_COLOR: Partial<Record<SharedAppearance['color'], number>> = {
  colorless: 0.86,
  white: 0.3,
  black: 0,
};

const PALE_COLORS: SharedAppearance['color'][] = ['colorless', 'white', 'tan', 'yellow', 'pink', 'silver'];
const DARK_MATRICES = ['basalt', 'gossan', 'ore', 'greenstone', 'shale'];
const PALE_MATRICES = ['limestone', 'quartz', 'marble', 'dolomite', 'pegmatite', 'rhyolite'];

function selectBySeed<Option>(options: Option[], seed: number): Option {
  return options[seed % options.length];
}

function createLayers({ habit, color, finish }: SharedAppearance): Layer[] {
  const [typicalShade, darkShade, lightShade] = shadesByColor[color];
  const colors = [darkShade, typicalShade, lightShade];
  const texture: Layer =
    habit === 'granular'
      ? { pattern: 'grains', frequency: 13, coverage: 0.85, colors }
      : { pattern: 'clouds', frequency: 2.2, coverage: 0.6, colors };
  return finish === 'metallic'
    ? [texture, { pattern: 'tarnish', frequency: 5, coverage: 0.55, colors: [darkShade, TARNISH_COLOR] }]
    : [texture];
}

/** Derives the parameters of the image that the species with one appearance share. */
export function createSharedParameters(appearance: SharedAppearance, seed: number): RenderParameters {
  const { habit, color, finish } = appearance;
  const shape = selectBySeed(shapesByHabit[habit], seed);
  return {
    ...shape,
    // Only a glassy stone breaks along smooth surfaces.
    form: shape.form === 'chunk' && finish !== 'glassy' ? 'rough' : shape.form,
    matrix: selectBySeed(PALE_COLORS.includes(color) ? DARK_MATRICES : PALE_MATRICES, seed),
    color: shadesByColor[color][0],
    luster: LUSTER_BY_FINISH[finish],
    clarity: finish === 'glassy' ? (CLARITY_BY_COLOR[color] ?? GLASSY_CLARITY) : 0,
    layers: createLayers(appearance),
    variant: 0,
  };
}
