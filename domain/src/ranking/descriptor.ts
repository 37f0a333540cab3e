/** Each component of a unit-length descriptor is stored as one signed byte. */
const QUANTIZATION_SCALE = 127;

export function encodeDescriptor(descriptor: ArrayLike<number>): string {
  const bytes = Uint8Array.from(descriptor, (component) => Math.round(component * QUANTIZATION_SCALE));
  return btoa(String.fromCharCode(...bytes));
}

export function decodeDescriptor(encodedDescriptor: string): Int8Array {
  const binaryString = atob(encodedDescriptor);
  const reference = new Int8Array(binaryString.length);
  for (let index = 0; index < binaryString.length; index++) reference[index] = binaryString.charCodeAt(index);
  return reference;
}

/** Returns the dot product of an observed `descriptor` and a decoded `reference`. */
export function computeSimilarity(descriptor: readonly number[], reference: Int8Array): number {
  let sum = 0;
  for (let index = descriptor.length - 1; index >= 0; index--) sum += descriptor[index] * reference[index];
  return sum / QUANTIZATION_SCALE;
}
