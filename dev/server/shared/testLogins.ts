import type { Tier } from '@lapidex/domain';

export interface TestLogin {
  email: string;
  password: string;
}

/** The accounts that the dev backend creates at start-up. */
export const TEST_LOGINS: Record<Tier, TestLogin> = {
  free: { email: 'free@lapidex.test', password: 'granite-pebble' },
  premium: { email: 'premium@lapidex.test', password: 'amethyst-geode' },
};
