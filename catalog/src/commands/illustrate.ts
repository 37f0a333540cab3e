/** Renders the image keys given as arguments, or every image when there is no argument. */
import { parseArgs } from 'node:util';
import { loadCatalogStones } from '../index.ts';
import { launchRenderer } from '../illustration/browserRenderer.ts';
import { writeImages } from '../illustration/imageFiles.ts';
import { createRenderJobs } from '../illustration/renderJobs.ts';

const { positionals: requestedKeys } = parseArgs({ allowPositionals: true });
const jobsByKey = createRenderJobs(loadCatalogStones());
const unknownKeys = requestedKeys.filter((imageKey) => !jobsByKey.has(imageKey));
if (unknownKeys.length > 0) throw new Error(`Unknown image keys: ${unknownKeys.join(', ')}`);
const selectedJobs = [...jobsByKey].filter(
  ([imageKey]) => requestedKeys.length === 0 || requestedKeys.includes(imageKey),
);

const renderer = await launchRenderer();
try {
  for (const [index, [imageKey, job]] of selectedJobs.entries()) {
    await writeImages(imageKey, await renderer.renderPixels(job));
    console.log(`${index + 1}/${selectedJobs.length} ${imageKey}`);
  }
} finally {
  await renderer.closeBrowser();
}
