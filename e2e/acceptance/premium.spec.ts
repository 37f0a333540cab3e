import { FREE_SCANS_PER_MONTH } from '@lapidex/domain';
import {
  getButton,
  getVisibleText,
  launchApp,
  launchWithCatalog,
  submitScan,
  pressShutter,
} from '../support/appActions.ts';
import { purchasePremium } from '../support/billingActions.ts';
import { expect, test } from '../support/fixtures.ts';

test('check 5: the shutter opens the Paywall when the free scans are used', async ({ page }) => {
  await launchWithCatalog(page);
  for (let scanCount = 0; scanCount < FREE_SCANS_PER_MONTH; scanCount++) {
    await submitScan(page, 'amethyst');
    await expect(getVisibleText(page, 'Observed')).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Scan').click();

  await pressShutter(page);

  await expect(page.getByText("You've used your 3 free scans this month.")).toBeVisible();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('check 6: another angle opens the Paywall, and premium captures three angles but no fourth', async ({
  page,
}) => {
  await launchApp(page, '/camera');
  await pressShutter(page);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();

  await getButton(page, 'Add angle 2, with Premium').click();

  await expect(page.getByText('A free scan takes one photo.')).toBeVisible();

  await purchasePremium(page);
  await pressShutter(page);
  await expect(getButton(page, 'Remove photo 2')).toBeVisible();
  await pressShutter(page);

  await expect(getButton(page, 'Continue')).toBeEnabled();
  await expect(getButton(page, /^Remove photo/)).toHaveCount(3);
  await expect(getButton(page, 'Take photo')).toBeDisabled();
  await expect(getButton(page, 'Library')).toBeDisabled();
});

test('check 12: a purchase unlocks look-alikes and traditions without a restart', async ({ page }) => {
  const geologyTab = page.getByRole('tab', { name: 'Geology' });
  const traditionsTab = page.getByRole('tab', { name: 'Traditions' });
  await launchWithCatalog(page);
  await launchApp(page, '/stone/amethyst');
  await expect(page.getByTestId('locked-lookalikes')).toBeVisible();
  await traditionsTab.click();
  await expect(page.getByTestId('locked-traditions')).toBeVisible();

  await getButton(page, 'Unlock').click();
  await purchasePremium(page);

  await expect(page.getByTestId('section-traditions')).toBeVisible();
  await geologyTab.click();
  await expect(page.getByTestId('section-lookalikes')).toBeVisible();
  await expect(page.getByTestId(/^locked-/)).toHaveCount(0);
});
