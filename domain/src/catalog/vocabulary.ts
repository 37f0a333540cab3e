/** The closed vocabularies of catalog records and observed traits. */

export const STONE_TYPES = ['mineral', 'variety', 'rock', 'man-made'] as const;
export type StoneType = (typeof STONE_TYPES)[number];

/** `gold` and `silver` are metallic colors only. `tan` includes beige, buff and cream. */
export const COLORS = [
  'colorless',
  'white',
  'gray',
  'black',
  'brown',
  'tan',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'gold',
  'silver',
] as const;
export type Color = (typeof COLORS)[number];

export const LUSTERS = [
  'vitreous',
  'metallic',
  'submetallic',
  'adamantine',
  'resinous',
  'waxy',
  'greasy',
  'pearly',
  'silky',
  'dull',
] as const;
export type Luster = (typeof LUSTERS)[number];

export const TRANSPARENCIES = ['transparent', 'translucent', 'opaque'] as const;
export type Transparency = (typeof TRANSPARENCIES)[number];

export const HABITS = [
  'prismatic',
  'pyramidal',
  'tabular',
  'bladed',
  'acicular',
  'fibrous',
  'radiating',
  'cubic',
  'octahedral',
  'dodecahedral',
  'rhombohedral',
  'micaceous',
  'botryoidal',
  'dendritic',
  'encrusting',
  'nodular',
  'granular',
  'massive',
] as const;
export type Habit = (typeof HABITS)[number];

/** Shapes produced by erosion or lapidary work. They carry no information about the stone's own habit. */
export const WORKED_SHAPES = ['rounded', 'polished', 'faceted'] as const;
export const OBSERVED_HABITS = [...HABITS, ...WORKED_SHAPES] as const;
export type ObservedHabit = (typeof OBSERVED_HABITS)[number];

/**
 * `crystalline`: crystal or cleavage faces are visible. `smooth`: no grain is visible, as in glass or chalcedony.
 * `layered`: bedded or foliated. `mottled`: spots, patches or veins. `fragmental`: cemented clasts or fossils.
 */
export const TEXTURES = [
  'crystalline',
  'smooth',
  'fine-grained',
  'coarse-grained',
  'banded',
  'layered',
  'mottled',
  'fibrous',
  'porous',
  'fragmental',
  'earthy',
] as const;
export type Texture = (typeof TEXTURES)[number];

export const CLEAVAGES = ['perfect', 'good', 'poor', 'none', 'not-applicable'] as const;
export type Cleavage = (typeof CLEAVAGES)[number];

export const CRYSTAL_SYSTEMS = [
  'cubic',
  'tetragonal',
  'hexagonal',
  'trigonal',
  'orthorhombic',
  'monoclinic',
  'triclinic',
  'amorphous',
  'not-applicable',
] as const;
export type CrystalSystem = (typeof CRYSTAL_SYSTEMS)[number];

/**
 * `sulfide` includes sulfosalts, arsenides and tellurides; `oxide` hydroxides; `carbonate` nitrates; `tungstate`
 * molybdates and chromates; `phosphate` arsenates and vanadates. The silica minerals are `silicate`.
 */
export const CHEMICAL_CLASSES = [
  'silicate',
  'carbonate',
  'oxide',
  'sulfide',
  'sulfate',
  'phosphate',
  'halide',
  'borate',
  'tungstate',
  'native-element',
  'organic',
  'mixture',
] as const;
export type ChemicalClass = (typeof CHEMICAL_CLASSES)[number];

export const FORMATIONS = ['igneous', 'sedimentary', 'metamorphic', 'hydrothermal'] as const;
export type Formation = (typeof FORMATIONS)[number];

export const RARITIES = ['common', 'uncommon', 'rare', 'very-rare'] as const;
export type Rarity = (typeof RARITIES)[number];

/** `white` includes a colorless streak and stones too hard to leave one. `black` includes dark gray. */
export const STREAK_COLORS = [
  'white',
  'gray',
  'black',
  'brown',
  'red-brown',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'pink',
] as const;
export type StreakColor = (typeof STREAK_COLORS)[number];

export const HAZARDS = [
  'lead',
  'mercury',
  'arsenic',
  'thallium',
  'antimony',
  'barium',
  'cadmium',
  'chromate',
  'copper',
  'radioactive',
  'asbestos',
  'soluble',
  'sharp',
] as const;
export type Hazard = (typeof HAZARDS)[number];

/** The boolean fields of a record that a test at home determines. */
export const HOME_TESTS = ['fizzesVinegar', 'magnetic', 'uvFluorescent'] as const;
export type HomeTest = (typeof HOME_TESTS)[number];

export const PREMIUM_SECTIONS = [
  'properties',
  'homeTests',
  'varieties',
  'localities',
  'lookalikes',
  'traditions',
] as const;
export type PremiumSection = (typeof PREMIUM_SECTIONS)[number];

export const FACT_SOURCES = [
  'curated',
  'wikipedia',
  'wikidata',
  'gemmology',
  'bgs',
  'rruff',
  'mindat',
] as const;
export type FactSource = (typeof FACT_SOURCES)[number];
