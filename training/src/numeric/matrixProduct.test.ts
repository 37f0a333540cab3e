import { expect, test } from 'vitest';
import { applyWeights, multiplyMatrices } from './matrixProduct.ts';
import { tf } from './tensorflow.ts';

const left = tf.tensor2d([1, 2, 3, 4, 5, 6], [2, 3]);
const right = tf.tensor2d([7, 8, 9], [3, 1]);

test('multiplyMatrices has the gradients of matMul', () => {
  const [gradients, expectedGradients] = [multiplyMatrices, tf.matMul].map((multiply) =>
    tf
      .grads(multiply)([left, right])
      .map((gradient) => gradient.arraySync()),
  );

  expect(gradients).toEqual(expectedGradients);
});

test('the gradient of applyWeights is the column sums of the inputs', () => {
  const gradient = tf.grad((weights) => applyWeights(left, weights))(right);

  expect(gradient.arraySync()).toEqual([[5], [7], [9]]);
});
