import { expect, test } from 'vitest';
import { computeCellWeights, getStoneRegion, measureStoneExtent } from './stoneMask.ts';

const image = { width: 400, height: 200 };
const topRightMask = { gridSize: 2, probabilities: [0, 1, 0, 0] };

test('spreads the weight of a stone cell over the finer cells that it covers', () => {
  const weights = computeCellWeights(topRightMask, 4, 0);

  expect([...weights.subarray(0, 8)]).toEqual([0, 0, 0.25, 0.25, 0, 0, 0.25, 0.25]);
});

test('centers the extent on the stone cells', () => {
  expect(measureStoneExtent(topRightMask, image)).toMatchObject({ centerX: 300, centerY: 50 });
});

test('shifts a region at the edge into the image', () => {
  const extent = { centerX: 390, centerY: 10, deviationX: 25, deviationY: 25 };

  expect(getStoneRegion(extent, 4, image)).toEqual({ left: 300, top: 0, width: 100, height: 100 });
});

test('limits a large region to the image', () => {
  const extent = { centerX: 200, centerY: 100, deviationX: 150, deviationY: 150 };

  expect(getStoneRegion(extent, 4, image)).toEqual({ left: 0, top: 0, width: 400, height: 200 });
});
