import {
  catalogStoneSchema,
  createSlug,
  HOME_TESTS,
  PREMIUM_SECTIONS,
  type CatalogStone,
  type PremiumSection,
} from '@lapidex/domain';
import { compact, groupBy, orderBy, uniq } from 'es-toolkit';
import type { UnlinkedStone } from './stoneFields.ts';

/** Returns the slugs of the name and the aliases of `stone`, the id first. */
export function listSlugs({ name, aliases }: Pick<CatalogStone, 'name' | 'aliases'>): string[] {
  return uniq([name, ...aliases].map(createSlug));
}

/** Describes each name that several stones use, and each link that does not lead to another stone. */
export function listLinkErrors(stones: UnlinkedStone[]): string[] {
  const ids = new Set(stones.map(({ id }) => id));
  const ownerIdBySlug = new Map<string, string>();
  const errors: string[] = [];
  for (const stone of stones) {
    for (const slug of listSlugs(stone)) {
      const ownerId = ownerIdBySlug.get(slug);
      if (ownerId) errors.push(`"${slug}" names both ${ownerId} and ${stone.id}`);
      ownerIdBySlug.set(slug, stone.id);
    }
    for (const linkedId of compact([stone.parentId, ...stone.lookalikes.map(({ stoneId }) => stoneId)])) {
      if (!ids.has(linkedId) || linkedId === stone.id)
        errors.push(`${stone.id} has an invalid link to ${linkedId}`);
    }
  }
  return errors;
}

function listPremiumSections(stone: UnlinkedStone, varieties: string[]): PremiumSection[] {
  const hasSection: Record<PremiumSection, boolean> = {
    properties: true,
    homeTests: stone.unrecordedTraits.length < HOME_TESTS.length,
    varieties: varieties.length > 0,
    localities: stone.localities.length > 0,
    lookalikes: stone.lookalikes.length > 0,
    traditions: stone.traditions !== null,
  };
  return PREMIUM_SECTIONS.filter((section) => hasSection[section]);
}

/** Adds `varieties`, most frequent first, and `premiumSections`, and validates each record. */
export function linkStones(stones: UnlinkedStone[]): CatalogStone[] {
  const stonesByFrequency = orderBy(stones, ['occurrenceFrequency', 'id'], ['desc', 'asc']);
  const childrenByParentId = groupBy(stonesByFrequency, ({ parentId }) => parentId ?? '');
  return stones.map((stone) => {
    const varieties = (childrenByParentId[stone.id] ?? []).map(({ id }) => id);
    return catalogStoneSchema.parse({
      ...stone,
      varieties,
      premiumSections: listPremiumSections(stone, varieties),
    });
  });
}
