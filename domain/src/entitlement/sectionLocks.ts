import type { CatalogStone } from '../catalog/catalogStone.ts';
import type { PremiumSection } from '../catalog/vocabulary.ts';
import type { Tier } from './entitlement.ts';

/** Returns the sections of the profile of `stone` that a user of `tier` cannot read. */
export function getLockedSections(stone: CatalogStone, tier: Tier): readonly PremiumSection[] {
  return tier === 'premium' ? [] : stone.premiumSections;
}
