import { expect, test } from 'vitest';
import { classifyCompound } from './classifyCompound.ts';

test.each([
  ['Cu₂(AsO₄)(OH)', '8.BB.30', 'phosphate', 'arsenate', ['Cu']],
  ['(Zn,Fe)S', '2.CB.45', 'sulfide', 'sulfide', ['Zn']],
  ['AuTe₂', '2.EA.10', 'sulfide', 'telluride', ['Au']],
  ['Ca(OH)₂', '4.FE.05', 'oxide', 'hydroxide', ['Ca']],
  ['SiO₂', '4.DA.35', 'silicate', 'silica', []],
  ['Ca(MoO₄)', '7.GA.05', 'tungstate', 'molybdate', ['Ca']],
  ['(Ni,Fe)', '1.AE.10', 'native-element', 'alloy', ['Ni', 'Fe']],
])('classifies %s', (formula, strunzCode, chemicalClass, kind, cations) => {
  expect(classifyCompound(formula, strunzCode)).toEqual({ chemicalClass, kind, cations });
});

test('rejects a formula that contradicts its Strunz class', () => {
  expect(classifyCompound('NaCl', '9.AC.05')).toBeUndefined();
});
