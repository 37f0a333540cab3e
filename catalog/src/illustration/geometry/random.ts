import { MathUtils, Vector3 } from 'three';
import { ImprovedNoise } from 'three/addons/math/ImprovedNoise.js';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const perlinNoise = new ImprovedNoise();

type NoiseField = (point: Vector3, frequency: number) => number;

/** Restarts the sequence from which every function of this module draws. */
export function seedRandom(seed: number): void {
  MathUtils.seededRandom(seed);
}

export function drawBetween(minimum: number, maximum: number): number {
  return MathUtils.lerp(minimum, maximum, MathUtils.seededRandom());
}

/** Returns a vector whose components lie between `-amplitude` and `amplitude`. */
export function drawOffset(amplitude: number): Vector3 {
  return new Vector3(drawBetween(-1, 1), drawBetween(-1, 1), drawBetween(-1, 1)).multiplyScalar(amplitude);
}

/** Returns `count` unit vectors on a golden-angle spiral, from +Y out to the polar angle `spread`. */
export function drawDirections(count: number, spread: number, jitter: number): Vector3[] {
  const phase = drawBetween(0, 2 * Math.PI);
  return Array.from({ length: count }, (_, index) => {
    const polarAngle = Math.acos(MathUtils.lerp(1, Math.cos(spread), index / Math.max(count - 1, 1)));
    const direction = new Vector3().setFromSphericalCoords(1, polarAngle, phase + index * GOLDEN_ANGLE);
    return direction.add(drawOffset(jitter)).normalize();
  });
}

/** Returns Perlin noise with a random origin. */
export function drawNoiseField(): NoiseField {
  const origin = drawOffset(50).addScalar(100);
  return (point, frequency) =>
    perlinNoise.noise(
      origin.x + point.x * frequency,
      origin.y + point.y * frequency,
      origin.z + point.z * frequency,
    );
}
