import type { FactSource, PremiumSection } from '@lapidex/domain';

export const SECTION_TITLES: Record<PremiumSection, string> = {
  properties: 'Properties',
  homeTests: 'Home tests',
  varieties: 'Varieties',
  localities: 'Localities',
  lookalikes: 'Look-alikes',
  traditions: 'Traditions',
};

export const SOURCE_NAMES: Record<FactSource, string> = {
  curated: 'written for Lapidex by an AI model',
  wikipedia: 'Wikipedia',
  wikidata: 'Wikidata',
  gemmology: 'gemmology.dev',
  bgs: 'the British Geological Survey',
  rruff: 'RRUFF',
  mindat: 'Mindat',
};
