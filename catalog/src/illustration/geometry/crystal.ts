import { Box3, type BufferGeometry, Vector3 } from 'three';
import { ConvexGeometry } from 'three/addons/geometries/ConvexGeometry.js';
import { ConvexHull } from 'three/addons/math/ConvexHull.js';
import type { Face } from './faces.ts';
import { createAxisRotation, type Part, type Placement } from './part.ts';

export interface Crystal {
  faces: Face[];
  geometry: BufferGeometry;
  halfLength: number;
  boundingRadius: number;
}

interface Growth {
  anchor: Vector3;
  direction: Vector3;
  /** The bounding radius of the placed crystal. */
  size: number;
  /** The distance from `anchor` to the crystal's center, as a fraction of its half length. */
  lift: number;
  spin?: number;
}

export function createCrystal(faces: Face[]): Crystal {
  // The corners of a half-space intersection are the faces of the hull of its dual points.
  const dualHull = new ConvexHull().setFromPoints(
    faces.map((face) => face.normal.clone().divideScalar(face.distance)),
  );
  const corners = dualHull.faces.map((face) => face.normal.clone().divideScalar(face.constant));
  const distinctCorners = corners.filter(
    (corner, index) => corners.findIndex((other) => other.distanceTo(corner) < 1e-4) === index,
  );
  return {
    faces,
    geometry: new ConvexGeometry(distinctCorners),
    halfLength: new Box3().setFromPoints(corners).max.y,
    boundingRadius: Math.max(...corners.map((corner) => corner.length())),
  };
}

export function placeCrystal(crystal: Crystal, { anchor, direction, size, lift, spin }: Growth): Placement {
  const scale = size / crystal.boundingRadius;
  const offset = direction.clone().setLength(lift * crystal.halfLength * scale);
  return {
    position: new Vector3().addVectors(anchor, offset),
    rotation: createAxisRotation(direction, spin),
    scale,
  };
}

export function createCrystalPart({ geometry, faces }: Crystal, placements: Placement[]): Part {
  return { role: 'stone', surface: 'crystal', geometry, faces, placements };
}
