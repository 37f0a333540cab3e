import { createSlug } from '@lapidex/domain';
import { orderBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { estimateLocalityCount } from '../build/occurrence.ts';
import { getRootName, type Species } from './species.ts';

/** The content of `data/species-selection.yaml`. */
export const selectionSchema = z.strictObject({
  includedIds: z.array(z.string()),
  excludedIds: z.array(z.string()),
});
export type Selection = z.infer<typeof selectionSchema>;

interface SelectionOptions extends Selection {
  /** The slugs of the names and aliases of the curated stones. */
  curatedSlugs: Set<string>;
  speciesCount: number;
}

function countSources({ sources }: Species): number {
  return sources.length;
}

/** Gives a root name such as "Xenotime" to the first of the `species` that share it, as an alias. */
function addRootAliases(species: Species[]): Species[] {
  const names = new Set(species.map(({ name }) => name));
  const representatives = new Set(uniqBy(species, ({ name }) => getRootName(name)));
  return species.map((member) => {
    const rootName = getRootName(member.name);
    if (names.has(rootName) || !representatives.has(member)) return member;
    return { ...member, aliases: [rootName, ...(member.aliases ?? [])] };
  });
}

/** Selects the `includedIds` and then the most widespread `candidates` that no curated stone covers. */
export function selectSpecies(candidates: Species[], options: SelectionOptions): Species[] {
  const { includedIds, excludedIds, curatedSlugs, speciesCount } = options;
  const isIncluded = ({ id }: Species): boolean => includedIds.includes(id);
  const eligibleSpecies = candidates
    .filter((species) => isIncluded(species) || (species.isSpecies && species.streak))
    .filter(({ id }) => !excludedIds.includes(id))
    .filter(({ id, name }) => !curatedSlugs.has(id) && !curatedSlugs.has(createSlug(getRootName(name))))
    .filter((species) => estimateLocalityCount(species) > 0);
  const rankedSpecies = orderBy(eligibleSpecies, [isIncluded, estimateLocalityCount, countSources], ['desc']);
  return addRootAliases(orderBy(rankedSpecies.slice(0, speciesCount), [estimateLocalityCount], ['desc']));
}
