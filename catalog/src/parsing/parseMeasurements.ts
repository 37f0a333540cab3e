import { MOHS_MAXIMUM, MOHS_MINIMUM } from '@lapidex/domain';
import type { Range } from '../range.ts';

/** In g/cm³: from the lightest organic minerals to osmium. */
const DENSITY_LIMITS: Range = [0.8, 23];
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const RANGE_PATTERN = new RegExp(String.raw`(${NUMBER})(?:\s*(?:[-–—−]|to)\s*(${NUMBER}))?`);
const ANNOTATION_PATTERN = /\[[^\]]*\]|\{[^}]*\}|\(\d+\)|±\s*[\d.]+|g\/cm3/g;
const VICKERS_PATTERN = /(?:VHN|Vickers)[^;]*|[\d\s–-]+kg\/mm[^;]*/gi;

/** Returns the first number or range in `text`, or undefined when it lies outside `limits`. */
function parseRange(text: string, [lowerLimit, upperLimit]: Range): Range | undefined {
  const match = RANGE_PATTERN.exec(text.replace(ANNOTATION_PATTERN, ' ').replace(/(\d),(\d)/g, '$1.$2'));
  if (!match) return undefined;
  const minimum = Number(match[1]);
  // The sources write 0 for an unknown maximum.
  const maximum = Number(match[2] ?? 0) || minimum;
  const range: Range = [Math.min(minimum, maximum), Math.max(minimum, maximum)];
  return range[0] >= lowerLimit && range[1] <= upperLimit ? range : undefined;
}

/** Parses a Mohs hardness such as "3½ - 4". Vickers numbers are ignored. */
export function parseHardness(text: string): Range | undefined {
  const decimalText = text.replace(VICKERS_PATTERN, '').replace(/[\s+\u2060]*(?:½|1[⁄/]2)\u2060?/g, '.5');
  return parseRange(decimalText, [MOHS_MINIMUM, MOHS_MAXIMUM]);
}

/** Parses a density in g/cm³ such as "4.32–4.48 measured" or "3 . 0 3". */
export function parseDensity(text: string): Range | undefined {
  const hasSpacedDigits = /^\d \.( \d)+$/.test(text);
  return parseRange(hasSpacedDigits ? text.replaceAll(' ', '') : text, DENSITY_LIMITS);
}
