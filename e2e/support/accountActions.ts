import type { Locator, Page } from '@playwright/test';
import type { TestLogin } from '../../dev/server/shared/testLogins.ts';
import { getButton } from './appActions.ts';

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Submits the sign-in screen, which must be open. It does not wait for the response. */
export async function signInWithPassword(page: Page, { email, password }: TestLogin): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}
