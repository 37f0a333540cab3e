import {
  Box3,
  type BufferGeometry,
  type Camera,
  Matrix4,
  OrthographicCamera,
  PerspectiveCamera,
  Vector3,
} from 'three';

/** The fraction of the image that the specimen's longer side spans. */
const FRAME_FILL = 0.89;
/** Shrinks specimens that are as wide as they are tall, which would otherwise look larger than the rest. */
const SQUARE_MARGIN = 1.06;
/** The upward shift, in clip space, that leaves room for the ground shadow. */
const FRAME_OFFSET_Y = 0.03;
const SHADOW_EXTENT = 2.4;

export const VIEW_POSITION = new Vector3(0, 2.9, 7);
export const KEY_LIGHT_DIRECTION = new Vector3(-0.55, 0.72, 0.46).normalize();

function aimAtOrigin<Type extends Camera>(camera: Type, position: Vector3): Type {
  camera.position.copy(position);
  camera.lookAt(0, 0, 0);
  camera.updateMatrixWorld();
  return camera;
}

export function getViewProjection(camera: Camera): Matrix4 {
  return new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse);
}

export function createShadowCamera(direction: Vector3): Camera {
  const camera = new OrthographicCamera(-SHADOW_EXTENT, SHADOW_EXTENT, SHADOW_EXTENT, -SHADOW_EXTENT, 1, 9);
  return aimAtOrigin(camera, direction.clone().setLength(5));
}

/** Returns a camera whose projection centers `geometries` and scales them to `FRAME_FILL`. */
export function createFramedCamera(geometries: BufferGeometry[]): Camera {
  const camera = aimAtOrigin(new PerspectiveCamera(30, 1, 3, 13), VIEW_POSITION);
  const viewProjection = getViewProjection(camera);
  const bounds = new Box3();
  const point = new Vector3();
  for (const positions of geometries.map((geometry) => geometry.getAttribute('position'))) {
    for (let index = 0; index < positions.count; index += 1) {
      bounds.expandByPoint(point.fromBufferAttribute(positions, index).applyMatrix4(viewProjection));
    }
  }
  const size = bounds.getSize(new Vector3());
  const center = bounds.getCenter(new Vector3());
  const zoom = (2 * FRAME_FILL) / Math.max(size.x, size.y, SQUARE_MARGIN * Math.sqrt(size.x * size.y));
  camera.projectionMatrix.premultiply(
    new Matrix4().makeScale(zoom, zoom, 1).setPosition(-center.x * zoom, FRAME_OFFSET_Y - center.y * zoom, 0),
  );
  return camera;
}
