import { FloatType, NearestFilter, WebGLRenderTarget } from 'three';
import { LARGE_IMAGE_SIZE } from '../imageSizes.ts';

const SUPERSAMPLED_SIZE = LARGE_IMAGE_SIZE * 1.5;

function createFloatTarget(size: number, count: number, depthBuffer: boolean): WebGLRenderTarget {
  return new WebGLRenderTarget(size, size, {
    count,
    depthBuffer,
    type: FloatType,
    minFilter: NearestFilter,
    magFilter: NearestFilter,
  });
}

function createByteTarget(size: number): WebGLRenderTarget {
  return new WebGLRenderTarget(size, size, { depthBuffer: false });
}

/** The render targets, in the order in which the passes write them. */
export const targets = {
  keyShadow: createFloatTarget(512, 1, true),
  underside: createFloatTarget(160, 1, true),
  geometry: createFloatTarget(SUPERSAMPLED_SIZE, 4, true),
  occlusion: createByteTarget(SUPERSAMPLED_SIZE / 3),
  paint: createFloatTarget(SUPERSAMPLED_SIZE, 2, false),
  shaded: createByteTarget(SUPERSAMPLED_SIZE),
  output: createByteTarget(LARGE_IMAGE_SIZE),
};
