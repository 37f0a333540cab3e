import { describe, expect, test } from 'vitest';
import { createSharedParameters } from './sharedParameters.ts';

describe('createSharedParameters', () => {
  test('draws the crystal shape of the habit', () => {
    expect(createSharedParameters({ habit: 'cubic', color: 'green', finish: 'glassy' }, 0).crystal).toBe(
      'cube',
    );
  });

  test('makes a glassy species translucent', () => {
    expect(
      createSharedParameters({ habit: 'cubic', color: 'green', finish: 'glassy' }, 0).clarity,
    ).toBeGreaterThan(0);
  });

  test('makes a metallic species opaque', () => {
    expect(createSharedParameters({ habit: 'cubic', color: 'white', finish: 'metallic' }, 0).clarity).toBe(0);
  });

  test('puts a white species on a dark matrix', () => {
    expect(createSharedParameters({ habit: 'cubic', color: 'white', finish: 'dull' }, 0).matrix).toBe(
      'basalt',
    );
  });
});
