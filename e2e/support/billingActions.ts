import { expect, type Page } from '@playwright/test';
import { FAKE_BILLING_MODE_KEY, type FakeBillingMode } from '../../dev/server/shared/fakeBillingModes.ts';
import { getButton } from './appActions.ts';

export async function setBillingMode(page: Page, mode: FakeBillingMode): Promise<void> {
  await page.evaluate(`localStorage.setItem('${FAKE_BILLING_MODE_KEY}', '${mode}')`);
}

/** Buys the selected plan on the open Paywall, and waits for the Paywall to close. */
export async function purchasePremium(page: Page): Promise<void> {
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Premium is unlocked')).toBeVisible();
  await expect(getButton(page, 'Restore purchases')).toBeHidden();
}
