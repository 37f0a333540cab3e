import { parseArgs } from 'node:util';
import { DEFAULT_MODEL_PATH, writePhotoModel } from '@lapidex/backend/analysis/photoModel';
import { loadCatalogStones } from '@lapidex/catalog';
import { readVisibleTraits } from '../dataset.ts';
import { extractTrainingFeatures } from '../featureCache.ts';
import { createHeadDataset } from '../heads/headExamples.ts';
import { trainHeads } from '../heads/trainHeads.ts';
import { trainStoneDetector } from '../heads/trainStoneDetector.ts';
import { assertSourcesExist, readManifest } from '../manifest.ts';
import { runCommand } from './runCommand.ts';

const USAGE =
  'Usage: npm run train -- <manifest.csv> [--output <model.json>] [--open-licenses-only] [--hold-out <source>]...';

async function trainModel(): Promise<void> {
  const { positionals, values: options } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string', default: DEFAULT_MODEL_PATH },
      'open-licenses-only': { type: 'boolean', default: false },
      'hold-out': { type: 'string', multiple: true, default: [] },
    },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const photos = (await readManifest(positionals[0])).filter(
    ({ hasOpenLicense }) => hasOpenLicense || !options['open-licenses-only'],
  );
  assertSourcesExist(photos, options['hold-out']);
  if (new Set(photos.map(({ isStone }) => isStone)).size < 2) {
    throw new Error(`${positionals[0]} needs both stone photos and photos labelled not-a-stone.`);
  }

  const { locator, trainingPhotos } = await extractTrainingFeatures(photos);
  const includedPhotos = trainingPhotos.filter(({ source }) => !options['hold-out'].includes(source));
  const dataset = createHeadDataset(includedPhotos, await readVisibleTraits(), loadCatalogStones());
  console.info(`Training ${dataset.classes.length} references on ${dataset.examples.length} photos`);
  await writePhotoModel(options.output, {
    locator,
    stoneDetector: trainStoneDetector(includedPhotos),
    ...trainHeads(dataset),
  });
  console.info(`Wrote ${options.output}`);
}

await runCommand(trainModel);
