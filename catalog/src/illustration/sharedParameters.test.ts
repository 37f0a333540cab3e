import { describe, expect, it } from 'vitest';
import { createSharedParameters } from './sharedParameters.ts';

describe('createSharedParameters', () => {
  it('draws the crystal shape of the habit', () => {
    expect(createSharedParameters({ habit: 'cubic', color: 'green', finish: 'glassy' }, 0).crystal).toBe(
      'cube',
    );
  });

  it('makes a glassy species translucent', () => {
    expect(
      createSharedParameters({ habit: 'cubic', color: 'green', finish: 'glassy' }, 0).clarity,
    ).toBeGreaterThan(0);
  });

  it('makes a metallic species opaque', () => {
    expect(createSharedParameters({ habit: 'cubic', color: 'white', finish: 'metallic' }, 0).clarity).toBe(0);
  });

  it('puts a white species on a dark matrix', () => {
    expect(createSharedParameters({ habit: 'cubic', color: 'white', finish: 'dull' }, 0).matrix).toBe(
      'basalt',
    );
  });
});
