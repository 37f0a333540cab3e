import './disableTelemetry.ts';
import { availableParallelism } from 'node:os';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { buildBackboneGraph, INPUT_NAME, SHARD_DIRECTORY } from './backboneGraph.ts';
import { CHANNEL_COUNT, type RgbImage } from './rgbImage.ts';

/** The last activation of each of ResNet-50's four stages. */
const STAGE_LAYER_NAMES = ['activation_9', 'activation_21', 'activation_39', 'activation_48'];
const IMAGENET_BGR_MEANS = [103.939, 116.779, 123.68];
const DEFAULT_THREAD_COUNT = Math.min(4, availableParallelism());

/** The activations of one layer, as `[channelCount, gridSize, gridSize]`. */
export interface FeatureMap {
  values: Float32Array;
  channelCount: number;
  gridSize: number;
}

export interface Backbone {
  /** Returns one feature map per stage for a square `image`. */
  computeFeatureMaps(image: RgbImage): Promise<FeatureMap[]>;
}

function convertToBgrPlanes({ pixels, width, height }: RgbImage): Float32Array {
  const pixelCount = width * height;
  const planes = new Float32Array(CHANNEL_COUNT * pixelCount);
  IMAGENET_BGR_MEANS.forEach((mean, planeIndex) => {
    const channelIndex = CHANNEL_COUNT - 1 - planeIndex;
    for (let pixelIndex = 0; pixelIndex < pixelCount; pixelIndex++) {
      planes[planeIndex * pixelCount + pixelIndex] = pixels[pixelIndex * CHANNEL_COUNT + channelIndex] - mean;
    }
  });
  return planes;
}

export async function createBackbone(threadCount: number = DEFAULT_THREAD_COUNT): Promise<Backbone> {
  const session = await InferenceSession.create(await buildBackboneGraph(STAGE_LAYER_NAMES), {
    intraOpNumThreads: threadCount,
    extra: { session: { model_external_initializers_file_folder_path: SHARD_DIRECTORY } },
  });

  return {
    async computeFeatureMaps(image) {
      const input = new Tensor(convertToBgrPlanes(image), [1, CHANNEL_COUNT, image.height, image.width]);
      const outputs = await session.run({ [INPUT_NAME]: input });
      return STAGE_LAYER_NAMES.map((layerName) => {
        const { data, dims } = outputs[layerName];
        return { values: data as Float32Array, channelCount: dims[1], gridSize: dims[2] };
      });
    },
  };
}
