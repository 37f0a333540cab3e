import {
  TRANSPARENCIES,
  type Cleavage,
  type CrystalSystem,
  type Habit,
  type Luster,
  type Transparency,
} from '@lapidex/domain';
import { sortBy } from 'es-toolkit';

type TermPatterns<Term extends string> = Partial<Record<Term, RegExp>>;

const MAXIMUM_LUSTER_COUNT = 3;
const MAXIMUM_HABIT_COUNT = 4;
/** A list item, or the rest of one, that describes exceptional specimens. */
const EXCEPTION_PATTERN =
  /\b(?:rarely|seldom|less commonly|uncommonly)\b[^,;.]*|[^,;.]*\b(?:rare|uncommon)\b[^,;.]*/g;

const LUSTER_PATTERNS: TermPatterns<Luster> = {
  vitreous: /vitreous|glassy/,
  metallic: /(?<!(?:sub|semi|non)[- ]?)metallic/,
  submetallic: /(?:sub|semi)[- ]?metallic/,
  adamantine: /adamantine/,
  resinous: /resinous/,
  waxy: /waxy/,
  greasy: /greasy|oily/,
  pearly: /pearly/,
  silky: /silky|satin/,
  dull: /dull|earthy|chalky/,
};

const HABIT_PATTERNS: TermPatterns<Habit> = {
  prismatic: /prism|columnar/,
  pyramidal: /pyramid|tetrahedr(?:al|a|on)|scalenohedr/,
  tabular: /tabular|tablets|plat(?:e?y|es|elets|e-?like)/,
  bladed: /blade|\blath/,
  acicular: /acicular|needle|capillary|hair-?like/,
  fibrous: /fib(?:rous|ers|res)|asbestiform|felted/,
  radiating: /radia(?:l|t)|rosette|stellate|sprays|divergent/,
  cubic: /cubic|cubes?\b/,
  octahedral: /octahedr/,
  dodecahedral: /dodecahedr|pyritohedr/,
  rhombohedral: /rhombohedr/,
  micaceous: /micaceous|foliated|scal(?:y|es)\b|flak(?:y|es)/,
  botryoidal: /botryoid|reniform|mamm?ill|globul|spherul|colloform/,
  dendritic: /dendrit|arborescent/,
  encrusting: /crust|coating|effloresc|films/,
  nodular: /nodul|concretion/,
  granular: /granular|grains/,
  massive: /massiv|compact|\bmasses/,
};

const CLEAVAGE_PATTERNS: TermPatterns<Cleavage> = {
  perfect: /\bperfect|excellent|eminent/,
  good: /good|\bdistinct/,
  poor: /poor|indistinct|imperfect|fair|weak/,
  none: /^no\b|none|absent|not observed/,
};

const CRYSTAL_SYSTEM_PATTERNS: TermPatterns<CrystalSystem> = {
  cubic: /\bcubic|isometric/,
  tetragonal: /\btetragonal/,
  hexagonal: /\bhexagonal/,
  trigonal: /\btrigonal|rhombohedral/,
  orthorhombic: /\borthorhombic/,
  monoclinic: /\bmonoclinic/,
  triclinic: /\btriclinic/,
  amorphous: /amorphous/,
};

/** Returns the terms whose pattern occurs in `text`, in order of first occurrence. */
function findTerms<Term extends string>(text: string, patterns: TermPatterns<Term>): Term[] {
  const typicalText = text.toLowerCase().replace(EXCEPTION_PATTERN, '');
  const matches = (Object.entries(patterns) as [Term, RegExp][])
    .map(([term, pattern]) => ({ term, index: typicalText.search(pattern) }))
    .filter(({ index }) => index >= 0);
  return sortBy(matches, ['index']).map(({ term }) => term);
}

export function parseLuster(text: string): Luster[] {
  return findTerms(text, LUSTER_PATTERNS).slice(0, MAXIMUM_LUSTER_COUNT);
}

export function parseHabit(text: string): Habit[] {
  return findTerms(text, HABIT_PATTERNS).slice(0, MAXIMUM_HABIT_COUNT);
}

/** Returns the best grade that `text` names, since a mineral is described by its best cleavage. */
export function parseCleavage(text: string): Cleavage | undefined {
  const grades = findTerms(text, CLEAVAGE_PATTERNS);
  return (['perfect', 'good', 'poor', 'none'] as const).find((grade) => grades.includes(grade));
}

/** Returns undefined when `text` names several systems. */
export function parseCrystalSystem(text: string): CrystalSystem | undefined {
  const systems = findTerms(text.replace(/pseudo[- ]?\w+/gi, ''), CRYSTAL_SYSTEM_PATTERNS);
  return systems.length === 1 ? systems[0] : undefined;
}

/** "Transparent to opaque" includes translucent. */
export function parseTransparency(text: string): Transparency[] {
  const specimenText = text
    .toLowerCase()
    .replace(/[^,;]*\bthin\b[^,;]*/g, (item) => (item.includes('opaque') ? 'opaque' : ''))
    .replace(/(?:semi|sub)[- ]?transparent/g, 'translucent');
  const values = TRANSPARENCIES.filter((value) => specimenText.includes(value));
  return values.includes('transparent') && values.includes('opaque') ? [...TRANSPARENCIES] : values;
}
