import { CHANNEL_COUNT, type RgbImage } from './rgbImage.ts';

const LIGHTNESS_BIN_COUNT = 6;
const CHROMA_BIN_COUNT = 9;
/** The channel difference, from 0 to 255, that lies halfway between the neutral bin and the outermost one. */
const HALF_SATURATION_DIFFERENCE = 40;

export const COLOR_BIN_COUNT = LIGHTNESS_BIN_COUNT * CHROMA_BIN_COUNT ** 2;

/** Splits a `position` from 0 to 1 between its two nearest bins. */
function interpolateBins(position: number, binCount: number): { bin: number; share: number }[] {
  const scaledPosition = position * (binCount - 1);
  const bin = Math.min(binCount - 2, Math.floor(scaledPosition));
  return [
    { bin, share: bin + 1 - scaledPosition },
    { bin: bin + 1, share: scaledPosition - bin },
  ];
}

/** Most stones are nearly neutral, so the bins are narrowest around a `difference` of 0. */
function getChromaPosition(difference: number): number {
  return (1 + difference / (Math.abs(difference) + HALF_SATURATION_DIFFERENCE)) / 2;
}

/** Returns the histogram, in an opponent color space, of one pixel per cell of the square grid `cellWeights`. */
export function computeColorHistogram({ pixels, width }: RgbImage, cellWeights: Float64Array): Float32Array {
  const histogram = new Float32Array(COLOR_BIN_COUNT);
  const gridSize = Math.sqrt(cellWeights.length);
  const cellSize = width / gridSize;
  cellWeights.forEach((weight, cellIndex) => {
    const offset =
      (Math.floor(cellIndex / gridSize) * width + (cellIndex % gridSize)) * cellSize * CHANNEL_COUNT;
    const [red, green, blue] = [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
    const rednessBins = interpolateBins(getChromaPosition(red - green), CHROMA_BIN_COUNT);
    const yellownessBins = interpolateBins(getChromaPosition((red + green) / 2 - blue), CHROMA_BIN_COUNT);
    for (const lightness of interpolateBins(
      (red + green + blue) / (CHANNEL_COUNT * 255),
      LIGHTNESS_BIN_COUNT,
    )) {
      for (const redness of rednessBins) {
        for (const yellowness of yellownessBins) {
          const bin = (lightness.bin * CHROMA_BIN_COUNT + redness.bin) * CHROMA_BIN_COUNT + yellowness.bin;
          histogram[bin] += weight * lightness.share * redness.share * yellowness.share;
        }
      }
    }
  });
  return histogram;
}
