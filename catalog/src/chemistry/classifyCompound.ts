import type { ChemicalClass } from '@lapidex/domain';
import { difference, intersection, without } from 'es-toolkit';
import { listElements, listEssentialElements } from './elements.ts';

export interface Compound {
  chemicalClass: ChemicalClass;
  /** The chemical noun, which is finer than the class: "arsenate", "telluride", "alloy". */
  kind: string;
  /** The elements that are combined with the anion, in formula order. */
  cations: string[];
}

type AnionRule = [kind: string, element: string, chemicalClass: ChemicalClass];

const HYDROXIDE_STRUNZ_PREFIX = '4.F';
const NONMETALS = ['O', 'H', 'C', 'N', 'F', 'Cl', 'Br', 'I', 'S', 'P', 'Si', 'B'];

/** The anions of each Nickel-Strunz class. The first rule whose element occurs in the formula applies. */
// prettier-ignore
const ANION_RULES: Partial<Record<number, AnionRule[]>> = {
  1: [['carbide', 'C', 'native-element'], ['silicide', 'Si', 'native-element'],
      ['phosphide', 'P', 'native-element'], ['nitride', 'N', 'native-element']],
  2: [['sulfide', 'S', 'sulfide'], ['telluride', 'Te', 'sulfide'], ['selenide', 'Se', 'sulfide'],
      ['arsenide', 'As', 'sulfide'], ['antimonide', 'Sb', 'sulfide'], ['bismuthide', 'Bi', 'sulfide']],
  3: [['chloride', 'Cl', 'halide'], ['fluoride', 'F', 'halide'], ['bromide', 'Br', 'halide'],
      ['iodide', 'I', 'halide']],
  4: [['iodate', 'I', 'oxide'], ['oxide', 'O', 'oxide']],
  5: [['carbonate', 'C', 'carbonate'], ['nitrate', 'N', 'carbonate']],
  6: [['borate', 'B', 'borate']],
  7: [['sulfate', 'S', 'sulfate'], ['chromate', 'Cr', 'tungstate'], ['molybdate', 'Mo', 'tungstate'],
      ['tungstate', 'W', 'tungstate'], ['oxide', 'O', 'oxide']],
  8: [['phosphate', 'P', 'phosphate'], ['arsenate', 'As', 'phosphate'], ['vanadate', 'V', 'phosphate']],
  9: [['silicate', 'Si', 'silicate']],
  10: [['organic compound', 'C', 'organic']],
};

/** Returns undefined when `formula` has no anion of the class that `strunzCode` names. */
export function classifyCompound(formula: string, strunzCode: string): Compound | undefined {
  const elements = listEssentialElements(formula);
  const cations = difference(elements, NONMETALS);
  if (cations.length === 0 && intersection(elements, ['Si', 'O']).length === 2) {
    return { chemicalClass: 'silicate', kind: 'silica', cations };
  }

  const strunzClass = Number.parseInt(strunzCode, 10);
  const rule = ANION_RULES[strunzClass]?.find(([, element]) => elements.includes(element));
  if (rule) {
    const [kind, anionElement, chemicalClass] = rule;
    const isHydroxide = strunzCode.startsWith(HYDROXIDE_STRUNZ_PREFIX) && formula.includes('OH');
    return { chemicalClass, kind: isHydroxide ? 'hydroxide' : kind, cations: without(cations, anionElement) };
  }
  if (strunzClass !== 1) return undefined;
  const metals = listElements(formula);
  return { chemicalClass: 'native-element', kind: metals.length > 1 ? 'alloy' : 'element', cations: metals };
}
