export function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

export function concatenateVectors(vectors: readonly ArrayLike<number>[]): Float32Array {
  const concatenation = new Float32Array(vectors.reduce((length, vector) => length + vector.length, 0));
  let offset = 0;
  for (const vector of vectors) {
    concatenation.set(vector, offset);
    offset += vector.length;
  }
  return concatenation;
}

export function computeMeanVector(
  vectors: readonly Float32Array[],
  weights: readonly number[] = vectors.map(() => 1),
): Float32Array {
  const totalWeight = weights.reduce((total, weight) => total + weight);
  const mean = new Float32Array(vectors[0].length);
  vectors.forEach((vector, vectorIndex) => {
    const share = weights[vectorIndex] / totalWeight;
    for (let index = 0; index < mean.length; index++) mean[index] += share * vector[index];
  });
  return mean;
}

export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(computeDotProduct(vector, vector));
  return vector.map((component) => component / length);
}
