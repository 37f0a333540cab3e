import { getButton, launchApp } from '../support/appActions.ts';
import { setBillingMode } from '../support/billingActions.ts';
import { captureScreenshot, scrollScreen } from '../support/captureScreenshot.ts';
import { expect, test } from '../support/fixtures.ts';

test('paywall offers and outcomes', async ({ page }) => {
  await launchApp(page, '/paywall?reason=quota');
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await captureScreenshot(page, 'paywall-quota');
  await getButton(page, 'Restore purchases').click();
  await captureScreenshot(page, 'paywall-nothing-to-restore');
  for (const name of ['Terms', 'Privacy']) {
    await getButton(page, name).click();
    await captureScreenshot(page, name.toLowerCase());
    await scrollScreen(page, 5000);
    await captureScreenshot(page, `${name.toLowerCase()}-end`);
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Close').click();
  await getButton(page, 'Scan').click();
  await getButton(page, 'Add angle 2, with Premium').click();
  await captureScreenshot(page, 'paywall-angle');
  for (const mode of ['cancel', 'fail', 'pending'] as const) {
    await setBillingMode(page, mode);
    await getButton(page, 'Subscribe').click();
    await captureScreenshot(page, `paywall-${mode}`);
  }
});

test('paywall without a store', async ({ page, backend }) => {
  const quotaChip = getButton(page, /free scans used/);
  await launchApp(page);
  for (const mode of ['unavailable', 'unreachable'] as const) {
    await setBillingMode(page, mode);
    await quotaChip.click();
    await captureScreenshot(page, `paywall-store-${mode}`);
    await getButton(page, 'Close').click();
  }
  backend.setSwitches({ offline: true });
  await quotaChip.click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreenshot(page, 'paywall-offline');
});

test('purchase during an outage', async ({ page, backend }) => {
  await launchApp(page, '/settings');
  await captureScreenshot(page, 'subscription-free');
  await getButton(page, 'Upgrade to Premium').click();
  await captureScreenshot(page, 'paywall');
  backend.setSwitches({ slow: true, refusing: true });
  await getButton(page, 'Subscribe').click();
  await captureScreenshot(page, 'paywall-purchasing');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreenshot(page, 'paywall-unverified');
  backend.setSwitches({ slow: false, refusing: false });
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Manage subscription')).toBeVisible();
  await captureScreenshot(page, 'subscription-premium');
  await launchApp(page, '/paywall');
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreenshot(page, 'paywall-already-premium');
});
