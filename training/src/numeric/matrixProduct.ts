import { tf } from './tensorflow.ts';

// The WASM backend's matMul is 13 times slower with a transposed operand, which its own gradient uses.
// These gradients transpose explicitly.

/** Returns `left` x `right`. */
export function multiplyMatrices(left: tf.Tensor, right: tf.Tensor): tf.Tensor {
  return tf.customGrad((_left, _right, save) => {
    (save as tf.GradSaveFunc)([left, right]);
    return {
      value: tf.matMul(left, right),
      gradFunc: (gradient, [savedLeft, savedRight]) => [
        tf.matMul(gradient, tf.transpose(savedRight)),
        tf.matMul(tf.transpose(savedLeft), gradient),
      ],
    };
  })(left, right);
}

/** Returns `inputs` x `weights`, without a gradient for `inputs`. */
export function applyWeights(inputs: tf.Tensor, weights: tf.Tensor): tf.Tensor {
  return tf.customGrad((_weights, save) => {
    (save as tf.GradSaveFunc)([inputs]);
    return {
      value: tf.matMul(inputs, weights),
      gradFunc: (gradient, [savedInputs]) => tf.matMul(tf.transpose(savedInputs), gradient),
    };
  })(weights);
}
