import path from 'node:path';
import { type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../screenshots/output');
/** Longer than the longest entrance animation. */
const ANIMATION_DURATION_MS = 1200;

/** Saves the screen as `screenshots/output/<viewport>/<name>.png`. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`) });
}

/** Scrolls the view under the center of the screen by `distance` points. */
export async function scrollScreen(page: Page, distance: number): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}
