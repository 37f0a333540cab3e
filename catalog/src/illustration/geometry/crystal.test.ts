import { Vector3 } from 'three';
import { describe, expect, test } from 'vitest';
import { createCrystal } from './crystal.ts';
import { CRYSTAL_SHAPES } from './crystalShapes.ts';

describe('createCrystal', () => {
  test('puts the corners of a cube on its diagonals', () => {
    expect(createCrystal(CRYSTAL_SHAPES.cube(1)).boundingRadius).toBeCloseTo(Math.sqrt(3));
  });

  test.each(Object.entries(CRYSTAL_SHAPES))(
    'keeps every vertex of the %s shape inside its faces',
    (_name, createFaces) => {
      const { geometry, faces } = createCrystal(createFaces(1));

      const positions = geometry.getAttribute('position');
      const vertices = Array.from({ length: positions.count }, (_, index) =>
        new Vector3().fromBufferAttribute(positions, index),
      );
      const outsideVertices = vertices.filter((vertex) =>
        faces.some((face) => face.normal.dot(vertex) > face.distance + 1e-3),
      );
      expect(outsideVertices).toEqual([]);
    },
  );
});
