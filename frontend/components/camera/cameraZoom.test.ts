import { expect, test } from 'vitest';
import { convertToCameraZoom, findUltraWideLens } from './cameraZoom';

test.each(['ios', 'android'])('maps 1x to no zoom on %s', (platform) => {
  expect(convertToCameraZoom(1, platform)).toBe(0);
});

test('inverts the exponential zoom of iOS', () => {
  expect(189 ** convertToCameraZoom(10, 'ios')).toBeCloseTo(10);
});

test('inverts the linear zoom of Android', () => {
  expect(convertToCameraZoom(4, 'android')).toBe(0.4);
});

test('finds the ultra-wide lens among the virtual cameras', () => {
  expect(findUltraWideLens(['Back Camera', 'Back Dual Wide Camera', 'Back Ultra Wide Camera'])).toBe(
    'Back Ultra Wide Camera',
  );
});

test('finds no ultra-wide lens on a phone with one camera', () => {
  expect(findUltraWideLens(['Back Camera'])).toBeUndefined();
});
