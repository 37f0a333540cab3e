import { expect, test } from 'vitest';
import { parseFormula, parseStrunzCode } from './parseFormula.ts';

test('converts subscripts and charges to Unicode', () => {
  expect(parseFormula('Fe<sup>3+</sup>(AsO<sub>4</sub>) · 2H<sub>2</sub>O')).toBe('Fe³⁺(AsO₄)·2H₂O');
});

test('drops a trailing condition', () => {
  expect(parseFormula('Cu<sub>2-x</sub>Se (x ≈ 0.12)')).toBe('Cu₂₋ₓSe');
});

test.each(['Zn2AsO4OH', 'Mg(H₂O)₆]₃', 'Fe<sub>y</sub>S', '<a href="/wiki/Iron">Fe</a>'])(
  'rejects the formula "%s"',
  (text) => {
    expect(parseFormula(text)).toBeUndefined();
  },
);

test.each([
  ['08.BB.30a (10 ed)', '8.BB.30'],
  ['9.DE.', '9.DE'],
  ['0..', undefined],
])('reads the Strunz code "%s"', (text, expected) => {
  expect(parseStrunzCode(text)).toBe(expected);
});
