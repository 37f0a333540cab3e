import { getMidpoint, type Range } from '../range.ts';

const HARDNESS_TOLERANCE = 0.5;
const DENSITY_TOLERANCE_RATIO = 0.1;

export function isSameHardness(first: Range, second: Range): boolean {
  return Math.abs(getMidpoint(first) - getMidpoint(second)) <= HARDNESS_TOLERANCE;
}

export function isSameDensity(first: Range, second: Range): boolean {
  const midpoints = [getMidpoint(first), getMidpoint(second)];
  return Math.max(...midpoints) / Math.min(...midpoints) <= 1 + DENSITY_TOLERANCE_RATIO;
}
