import { computeDotProduct } from './vector.ts';

export interface LinearUnit {
  weights: Float32Array;
  bias: number;
}

function applyUnit({ weights, bias }: LinearUnit, input: Float32Array): number {
  return bias + computeDotProduct(weights, input);
}

export function applyLayer(units: readonly LinearUnit[], input: Float32Array): Float32Array {
  return Float32Array.from(units, (unit) => applyUnit(unit, input));
}

export function predictProbability(unit: LinearUnit, input: Float32Array): number {
  return 1 / (1 + Math.exp(-applyUnit(unit, input)));
}

/** Returns the softmax over one unit per class. */
export function predictDistribution(units: readonly LinearUnit[], input: Float32Array): Float32Array {
  const odds = applyLayer(units, input).map(Math.exp);
  const totalOdds = odds.reduce((total, value) => total + value);
  return odds.map((value) => value / totalOdds);
}
