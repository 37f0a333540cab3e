import * as mindat from './mindatSources.ts';
import * as open from './openSources.ts';
import type { SourceEntry } from './parseEntry.ts';

/** Reads the openly licensed sources in `directory`, in order of preference. */
export function readOpenSources(directory: string): SourceEntry[] {
  return [
    open.readWikipediaInfoboxes(directory),
    open.readWikidataItems(directory, { isSpeciesList: true }),
    open.readWikipediaSummaries(directory),
    open.readGems(directory),
    open.readWikidataSitelinks(directory),
  ].flat();
}

/**
 * Reads all sources in `directory`, in order of preference. The IMA list defines names and formulas. Wikipedia
 * precedes Mindat; Wikidata follows it, because it reduces ranges and color descriptions to single values.
 */
export function readAllSources(directory: string): SourceEntry[] {
  return [
    mindat.readImaList(directory),
    open.readWikipediaInfoboxes(directory),
    open.readWikipediaSummaries(directory),
    mindat.readMindatSpecies(directory),
    mindat.readMindatPages(directory),
    mindat.readLocalityCounts(directory),
    open.readWikidataItems(directory, { isSpeciesList: false }),
    open.readGems(directory),
  ].flat();
}
