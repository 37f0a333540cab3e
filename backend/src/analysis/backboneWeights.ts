import onnxProto, { type onnx } from 'onnx-proto';

const { AttributeProto, TensorProto } = onnxProto.onnx;
const SHARD_BYTES = 4 * 1024 * 1024;

/** Float32 `weights`, stored back to back across the shard files in `paths`. */
export interface WeightGroup {
  paths: string[];
  weights: { name: string; shape: number[] }[];
}

interface Weight {
  name: string;
  nodes: onnx.INodeProto[];
  initializers: onnx.ITensorProto[];
}

/** Returns references to the byte range of the concatenated shards, one for each shard that it overlaps. */
function referenceShards(
  name: string,
  shardPaths: string[],
  startOffset: number,
  endOffset: number,
): onnx.ITensorProto[] {
  return shardPaths.flatMap((location, shardIndex) => {
    const offset = Math.max(0, startOffset - shardIndex * SHARD_BYTES);
    const length = Math.min(SHARD_BYTES, endOffset - shardIndex * SHARD_BYTES) - offset;
    if (length <= 0) return [];
    return {
      name: `${name}/${location}`,
      dims: [length / Float32Array.BYTES_PER_ELEMENT],
      dataType: TensorProto.DataType.FLOAT,
      dataLocation: TensorProto.DataLocation.EXTERNAL,
      externalData: Object.entries({ location, offset, length }).map(([key, value]) => ({
        key,
        value: String(value),
      })),
    };
  });
}

/** onnxruntime reads the weights from the shards itself, which keeps 300 MB of copies out of the process. */
export function convertWeights({ paths, weights }: WeightGroup): Weight[] {
  let endOffset = 0;
  return weights.map(({ name, shape }) => {
    const startOffset = endOffset;
    endOffset += shape.reduce((product, size) => product * size, Float32Array.BYTES_PER_ELEMENT);
    const parts = referenceShards(name, paths, startOffset, endOffset);
    const shapeTensor = {
      name: `${name}/shape`,
      dims: [shape.length],
      dataType: TensorProto.DataType.INT64,
      int64Data: shape,
    };
    const axis = { name: 'axis', i: 0, type: AttributeProto.AttributeType.INT };
    const nodes = [
      {
        opType: 'Concat',
        input: parts.map((part) => String(part.name)),
        output: [`${name}/flat`],
        attribute: [axis],
      },
      { opType: 'Reshape', input: [`${name}/flat`, shapeTensor.name], output: [name] },
    ];
    return { name, nodes, initializers: [...parts, shapeTensor] };
  });
}
