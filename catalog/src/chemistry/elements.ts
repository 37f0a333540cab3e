import { uniq } from 'es-toolkit';

// prettier-ignore
const ELEMENT_NAMES: Partial<Record<string, string>> = {
  Ag: 'silver', Al: 'aluminum', As: 'arsenic', Au: 'gold', B: 'boron', Ba: 'barium', Be: 'beryllium',
  Bi: 'bismuth', Br: 'bromine', C: 'carbon', Ca: 'calcium', Cd: 'cadmium', Ce: 'cerium', Cl: 'chlorine',
  Co: 'cobalt', Cr: 'chromium', Cs: 'cesium', Cu: 'copper', Er: 'erbium', F: 'fluorine', Fe: 'iron',
  Ga: 'gallium', Gd: 'gadolinium', Ge: 'germanium', H: 'hydrogen', Hf: 'hafnium', Hg: 'mercury', I: 'iodine',
  In: 'indium', Ir: 'iridium', K: 'potassium', La: 'lanthanum', Li: 'lithium', Mg: 'magnesium',
  Mn: 'manganese', Mo: 'molybdenum', N: 'nitrogen', Na: 'sodium', Nb: 'niobium', Nd: 'neodymium',
  Ni: 'nickel', O: 'oxygen', Os: 'osmium', P: 'phosphorus', Pb: 'lead', Pd: 'palladium', Pt: 'platinum',
  Rb: 'rubidium', Re: 'rhenium', Rh: 'rhodium', Ru: 'ruthenium', S: 'sulfur', Sb: 'antimony', Sc: 'scandium',
  Se: 'selenium', Si: 'silicon', Sm: 'samarium', Sn: 'tin', Sr: 'strontium', Ta: 'tantalum', Te: 'tellurium',
  Th: 'thorium', Ti: 'titanium', Tl: 'thallium', U: 'uranium', V: 'vanadium', W: 'tungsten', Y: 'yttrium',
  Yb: 'ytterbium', Zn: 'zinc', Zr: 'zirconium',
  'NH₄': 'ammonium', REE: 'rare earths',
};

/** Returns the element symbols of `formula`, in order. Ammonium and "REE" (rare earths) count as elements. */
export function listElements(formula: string): string[] {
  return uniq(formula.match(/NH₄|REE|[A-Z][a-z]?/g) ?? []).filter((symbol) => symbol in ELEMENT_NAMES);
}

/** Like `listElements`, without the substitutes after a comma: "(Zn,Fe)S" gives zinc and sulfur. */
export function listEssentialElements(formula: string): string[] {
  return listElements(formula.replace(/,[^()[\]]*/g, ''));
}

export function getElementName(symbol: string): string {
  const name = ELEMENT_NAMES[symbol];
  if (!name) throw new Error(`symbol "${symbol}" is not an element`);
  return name;
}
