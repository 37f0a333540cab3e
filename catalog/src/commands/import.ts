import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { importFacts } from '../facts/importFacts.ts';
import { VOTED_PROPERTIES } from '../facts/mineralFacts.ts';
import { DISAGREEMENTS_PATH, FACTS_PATH } from '../paths.ts';
import { serializeRecords } from '../serializeRecords.ts';
import { readAllSources, readOpenSources } from '../sources/readSources.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { 'open-only': { type: 'boolean' } },
});
const [sourceDirectory] = positionals;
if (!sourceDirectory) {
  console.error('Usage: npm run catalog:import -- <source directory> [--open-only]');
  process.exit(1);
}

const readSources = values['open-only'] ? readOpenSources : readAllSources;
const { facts, disagreements } = importFacts(readSources(sourceDirectory));
writeFileSync(FACTS_PATH, serializeRecords(facts));
writeFileSync(DISAGREEMENTS_PATH, serializeRecords(disagreements));

console.log(`Wrote the facts of ${facts.length} minerals to ${path.relative('.', FACTS_PATH)}.`);
console.log(`Disagreements between sources, listed in ${path.relative('.', DISAGREEMENTS_PATH)}:`);
for (const votedProperty of VOTED_PROPERTIES) {
  const matches = disagreements.filter(({ property }) => property === votedProperty);
  const disputedCount = matches.filter(({ hasMajority }) => !hasMajority).length;
  console.log(`  ${votedProperty}: ${matches.length}, of which ${disputedCount} have no majority`);
}
