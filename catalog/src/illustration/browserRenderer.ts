import path from 'node:path';
import { build } from 'esbuild';
import { chromium } from 'playwright-core';
import which from 'which';
import type { RenderJob } from './renderParameters.ts';

const SOFTWARE_RENDERING_FLAGS = [
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
  '--disable-gpu-watchdog',
];

interface BrowserRenderer {
  /** Returns the RGBA pixels of the job's large image. */
  renderPixels: (job: RenderJob) => Promise<Buffer>;
  closeBrowser: () => Promise<void>;
}

async function bundleScene(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, 'scene/browserEntry.ts')],
    bundle: true,
    write: false,
    loader: { '.glsl': 'text' },
  });
  return outputFiles[0].text;
}

export async function launchRenderer(): Promise<BrowserRenderer> {
  const sceneScript = await bundleScene();
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const browser = await chromium.launch({ executablePath, args: SOFTWARE_RENDERING_FLAGS });
  const page = await browser.newPage();
  // three.js logs a shader that fails to compile and goes on to draw nothing.
  const consoleErrors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });
  await page.addScriptTag({ content: sceneScript });

  async function renderPixels(job: RenderJob): Promise<Buffer> {
    const encodedPixels = await page.evaluate((pageJob) => window.renderEncodedPixels(pageJob), job);
    if (consoleErrors.length > 0) throw new Error(`The scene logged errors:\n${consoleErrors.join('\n')}`);
    return Buffer.from(encodedPixels, 'base64');
  }

  return { renderPixels, closeBrowser: () => browser.close() };
}
