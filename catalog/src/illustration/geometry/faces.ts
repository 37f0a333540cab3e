import { MathUtils, Vector3 } from 'three';

/** The half-space `dot(normal, point) <= distance`. */
export interface Face {
  normal: Vector3;
  distance: number;
}

/**
 * Returns `count` faces around the Y axis that pass through `radius` at `height`.
 * `slope` is the angle between a normal and +Y, and `phase` the azimuth of the first face, both in degrees.
 */
export function createRing(count: number, slope: number, height: number, phase = 0, radius = 1): Face[] {
  const polarAngle = MathUtils.degToRad(slope);
  return Array.from({ length: count }, (_, index) => ({
    normal: new Vector3().setFromSphericalCoords(
      1,
      polarAngle,
      MathUtils.degToRad(phase + (360 * index) / count),
    ),
    distance: radius * Math.sin(polarAngle) + height * Math.cos(polarAngle),
  }));
}

export function createPrism(count: number, phase = 0, radius = 1): Face[] {
  return createRing(count, 90, 0, phase, radius);
}

/** Returns a ring and its inversion through the origin, which together close both ends of a prism. */
export function createTerminations(count: number, slope: number, height: number, phase = 0): Face[] {
  return createRing(count, slope, height, phase).flatMap((face) => [
    face,
    { normal: face.normal.clone().negate(), distance: face.distance },
  ]);
}

export function createPinacoid(height: number): Face[] {
  return createTerminations(1, 0, height);
}

/** Returns the cubic form of the Miller `indices`: their cyclic permutations with every sign. */
export function createCubicForm(indices: [number, number, number], distance = 1): Face[] {
  const normals = new Map<string, Vector3>();
  for (let shift = 0; shift < 3; shift += 1) {
    for (let signBits = 0; signBits < 8; signBits += 1) {
      const components = [0, 1, 2].map(
        (axis) => indices[(axis + shift) % 3] * ((signBits >> axis) & 1 ? -1 : 1),
      );
      normals.set(components.join(), new Vector3().fromArray(components).normalize());
    }
  }
  return [...normals.values()].map((normal) => ({ normal, distance }));
}

export function stretchFaces(faces: Face[], width: number, height: number, depth: number): Face[] {
  return faces.map((face) => {
    const normal = face.normal.clone().divide(new Vector3(width, height, depth));
    return { distance: face.distance / normal.length(), normal: normal.normalize() };
  });
}

/** Turns the Y axis onto the Z axis, so that a plate grows along one of its edges. */
export function rotateOntoEdge(faces: Face[]): Face[] {
  return faces.map(({ normal, distance }) => ({
    normal: new Vector3(normal.x, -normal.z, normal.y),
    distance,
  }));
}
