/// <reference lib="esnext.typedarrays" />
import type { RenderJob } from '../renderParameters.ts';
import { renderSpecimen } from './renderSpecimen.ts';

declare global {
  interface Window {
    /** Returns the job's RGBA pixels in Base64. */
    renderEncodedPixels: (job: RenderJob) => string;
  }
}

window.renderEncodedPixels = (job) => renderSpecimen(job).toBase64();
