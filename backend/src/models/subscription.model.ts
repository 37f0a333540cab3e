import type { Store } from '@lapidex/domain';
import { sql } from 'kysely';
import type { QueryBuilder } from '../database/tables.ts';

/** A store's statement about one billing period. Times are in milliseconds since the epoch. */
export interface TransactionRecord {
  id: string;
  /** Null when the transaction grants no access, as after a refund. */
  expiresAt: number | null;
  /** When the store made the statement. */
  signedAt: number;
}

export interface SubscriptionRecord {
  store: Store;
  /** Apple's original transaction id or Google's purchase token. */
  id: string;
  userId: string | null;
  /** The guest installations, oldest first. */
  installationIds: string[];
  transactions: TransactionRecord[];
  /** True after a plan change moved the subscription to another id. */
  isReplaced: boolean;
  checkedAt: Date;
}

export interface SubscriptionModel {
  findSubscription(store: Store, id: string): Promise<SubscriptionRecord | undefined>;
  listByUser(userId: string): Promise<SubscriptionRecord[]>;
  listByInstallation(installationId: string): Promise<SubscriptionRecord[]>;
  saveSubscription(subscription: SubscriptionRecord): Promise<void>;
}

export function createSubscriptionModel(queryBuilder: QueryBuilder): SubscriptionModel {
  const subscriptions = queryBuilder.selectFrom('subscriptions').selectAll();
  return {
    findSubscription: (store, id) =>
      subscriptions.where('store', '=', store).where('id', '=', id).executeTakeFirst(),

    listByUser: (userId) => subscriptions.where('userId', '=', userId).execute(),

    listByInstallation: (installationId) =>
      subscriptions.where('installationIds', '@>', sql.val([installationId])).execute(),

    async saveSubscription(subscription) {
      const row = { ...subscription, transactions: JSON.stringify(subscription.transactions) };
      await queryBuilder
        .insertInto('subscriptions')
        .values(row)
        .onConflict((conflict) => conflict.columns(['store', 'id']).doUpdateSet(row))
        .execute();
    },
  };
}
