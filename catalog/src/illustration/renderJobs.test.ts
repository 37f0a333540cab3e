import { describe, expect, it } from 'vitest';
import { loadCatalogStones } from '../index.ts';
import { createRenderJob, createRenderJobs } from './renderJobs.ts';
import { renderParametersSchema } from './renderParameters.ts';

const parameters = renderParametersSchema.parse({ form: 'cluster', color: '#a064d0' });

describe('createRenderJobs', () => {
  it('returns one job for each image key of the catalog', () => {
    const stones = loadCatalogStones();

    const jobsByKey = createRenderJobs(stones);

    expect(new Set(jobsByKey.keys())).toEqual(new Set(stones.map((stone) => stone.imageKey)));
  });
});

describe('createRenderJob', () => {
  it('gives two image keys with equal parameters different seeds', () => {
    expect(createRenderJob('amethyst', parameters).seed).not.toBe(
      createRenderJob('citrine', parameters).seed,
    );
  });

  it('gives another variant a different seed', () => {
    const variantJob = createRenderJob('amethyst', { ...parameters, variant: 1 });

    expect(variantJob.seed).not.toBe(createRenderJob('amethyst', parameters).seed);
  });

  it('names the image key and the matrix when the matrix is unknown', () => {
    expect(() => createRenderJob('amethyst', { ...parameters, matrix: 'basallt' })).toThrow(
      'The matrix "basallt" of amethyst',
    );
  });
});
