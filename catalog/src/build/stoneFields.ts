import { HOME_TESTS, type CatalogStone, type HomeTest } from '@lapidex/domain';
import { round } from 'es-toolkit';
import { getMidpoint, type Range } from '../range.ts';

/** A record without the fields that depend on the other records. */
export type UnlinkedStone = Omit<CatalogStone, 'varieties' | 'premiumSections'>;

/** Converts test results, in which null means "not recorded", to the fields of a record. */
export function createHomeTestFields(
  results: Record<HomeTest, boolean | null>,
): Pick<CatalogStone, HomeTest | 'unrecordedTraits'> {
  return {
    fizzesVinegar: results.fizzesVinegar ?? false,
    magnetic: results.magnetic ?? false,
    uvFluorescent: results.uvFluorescent ?? false,
    unrecordedTraits: HOME_TESTS.filter((homeTest) => results[homeTest] === null),
  };
}

export function createMeasurementFields(ranges: {
  mohs: Range;
  density: Range;
}): Pick<CatalogStone, 'mohsMin' | 'mohsMax' | 'densityGcc'> {
  const [mohsMin, mohsMax] = ranges.mohs;
  return { mohsMin, mohsMax, densityGcc: round(getMidpoint(ranges.density), 2) };
}
