import sharp from 'sharp';
import { expect, test } from 'vitest';
import { InvalidPhotoError } from './invalidPhotoError.ts';
import { decodePhoto } from './rgbImage.ts';

function createImage(background = 'red') {
  return sharp({ create: { width: 40, height: 20, channels: 4, background } });
}

test('applies the EXIF orientation', async () => {
  const photo = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await decodePhoto(photo)).toMatchObject({ width: 20, height: 40 });
});

test.each(['b-w', 'cmyk'])('converts a %s photo to three channels', async (colorspace) => {
  const { pixels } = await decodePhoto(await createImage().toColorspace(colorspace).jpeg().toBuffer());

  expect(pixels).toHaveLength(40 * 20 * 3);
});

test('renders transparent pixels as white', async () => {
  const { pixels } = await decodePhoto(await createImage('transparent').png().toBuffer());

  expect(new Set(pixels)).toEqual(new Set([255]));
});

test.each(['', 'plain text'])('rejects the bytes %j', async (content) => {
  await expect(decodePhoto(Buffer.from(content))).rejects.toThrow(InvalidPhotoError);
});
