import {
  createCubicForm,
  createPinacoid,
  createPrism,
  createRing,
  createTerminations,
  type Face,
  stretchFaces,
  rotateOntoEdge,
} from './faces.ts';

/** Each shape maps a `length` factor to its faces. The growth axis is Y and the radius is about 1. */
export const CRYSTAL_SHAPES = {
  quartz: (length) => [
    ...createPrism(6),
    ...createTerminations(3, 52, 2.2 * length),
    ...createTerminations(3, 52, 2.2 * length + 0.2, 60),
  ],
  hexagonal: (length) => [
    ...createPrism(6),
    ...createPinacoid(2.2 * length),
    ...createTerminations(6, 45, 2.2 * length - 0.14),
  ],
  trigonal: (length) => [
    ...createPrism(3, 0, 0.88),
    ...createPrism(6, 30),
    ...createTerminations(3, 27, 2.8 * length, 60),
  ],
  tetragonal: (length) => [
    ...createPrism(4),
    ...createPrism(4, 45, 1.27),
    ...createTerminations(4, 45, 1.8 * length),
  ],
  chisel: (length) =>
    stretchFaces(
      [
        ...createPrism(4, 45),
        ...createPrism(2, 90, 1.15),
        ...createTerminations(2, 44, 2 * length, 90),
        ...createTerminations(4, 52, 2 * length, 45),
        ...createPinacoid(2 * length + 0.75),
      ],
      1,
      1,
      0.7,
    ),
  oblique: (length) => [
    ...createPrism(2, 0, 0.72),
    ...createPrism(2, 90),
    ...createPrism(4, 45, 1.02),
    ...createTerminations(1, 26, 2 * length, 90),
    ...createTerminations(1, 48, 2 * length, 240),
    ...createTerminations(1, 48, 2 * length, 300),
  ],
  blade: (length) => [
    ...createPrism(2, 0, 0.24),
    ...createPrism(2, 90),
    ...createPrism(2, 35, 0.66),
    ...createTerminations(1, 35, 3.2 * length, 80),
    ...createTerminations(1, 58, 3 * length, 280),
  ],
  spear: (length) =>
    stretchFaces(
      [...createPrism(4, 45), ...createPrism(2, 0, 0.8), ...createTerminations(4, 64, 1.6 * length, 45)],
      0.8,
      1,
      0.4,
    ),
  needle: (length) => [...createPrism(4), ...createTerminations(2, 55, 18 * length)],
  tablet: (length) =>
    stretchFaces(
      rotateOntoEdge([
        ...createPinacoid(0.26),
        ...createTerminations(4, 58, 0, 45),
        ...createPrism(4, 0, 1.14),
      ]),
      1,
      1.25 * length,
      1,
    ),
  squarePlate: (length) =>
    stretchFaces(
      rotateOntoEdge([
        ...createPinacoid(0.14),
        ...createTerminations(4, 55, 0, 15),
        ...createPrism(4, 60, 1.3),
      ]),
      1,
      length,
      1,
    ),
  hexagonalPlate: (length) =>
    stretchFaces(rotateOntoEdge([...createPinacoid(0.07), ...createPrism(6)]), 1, length, 1),
  sheet: (length) =>
    stretchFaces(rotateOntoEdge([...createPinacoid(0.012), ...createPrism(6)]), 1.1, 0.9 * length, 1),
  triangle: () =>
    rotateOntoEdge([
      ...createPinacoid(0.4),
      ...createRing(3, 40, 0.08),
      ...createRing(3, 140, -0.08),
      ...createPrism(3, 60, 1.7),
    ]),
  trigonalSlice: () => [
    ...createPinacoid(0.16),
    ...createPrism(3, 0, 0.92),
    ...createPrism(6, 30, 1.02),
    ...createPrism(3, 60, 1.13),
  ],
  lens: (length) =>
    stretchFaces(rotateOntoEdge([...createPinacoid(0.075), ...createTerminations(14, 9, 0)]), 1, length, 1),
  wedge: (length) =>
    stretchFaces([...createTerminations(4, 55, 0, 30), ...createPrism(2, 0, 0.62)], 1, 1.15 * length, 0.45),
  cube: (length) => stretchFaces(createCubicForm([1, 0, 0]), 1, length, 1),
  cuboctahedron: () => [...createCubicForm([1, 0, 0]), ...createCubicForm([1, 1, 1], 1.42)],
  octahedron: (length) =>
    stretchFaces([...createCubicForm([1, 1, 1]), ...createCubicForm([1, 1, 0], 1.19)], 1, length, 1),
  dodecahedron: () => createCubicForm([1, 1, 0]),
  trapezohedron: () => createCubicForm([2, 1, 1]),
  pyritohedron: () => createCubicForm([2, 1, 0]),
  tetrahedron: () =>
    createCubicForm([1, 1, 1]).map(({ normal }) => ({
      normal,
      distance: normal.x * normal.y * normal.z > 0 ? 0.7 : 1.7,
    })),
  rhombohedron: (length) => stretchFaces(createTerminations(3, 45, 0.3), 1, length, 1),
  scalenohedron: (length) =>
    stretchFaces(
      [
        ...createTerminations(3, 70, 0.3, 20),
        ...createTerminations(3, 70, 0.3, -20),
        ...createTerminations(3, 40, 1.95),
      ],
      1,
      length,
      1,
    ),
  spindle: (length) => stretchFaces([...createTerminations(6, 75, 0), ...createPinacoid(2.2)], 1, length, 1),
  brilliantCut: (length) =>
    stretchFaces(
      [
        ...createRing(1, 0, 0.3),
        ...createRing(8, 34, 0.035),
        ...createRing(8, 21, 0.135, 22.5),
        ...createRing(16, 42, 0.005, 11.25),
        ...createRing(8, 139, -0.035),
        ...createRing(16, 136, -0.005, 11.25),
      ],
      length,
      1,
      1,
    ),
  stepCut: (length) =>
    stretchFaces(
      [
        ...createRing(1, 0, 0.34),
        ...[
          [24, 0.18],
          [46, 0.03],
          [90, 0],
          [122, -0.03],
          [136, -0.2],
          [148, -0.4],
        ].flatMap(([slope, height]) => [
          ...createRing(4, slope, height),
          ...createRing(4, slope, height, 45, 1.2),
        ]),
      ],
      1.35 * length,
      1,
      1,
    ),
} satisfies Record<string, (length: number) => Face[]>;
