import type { ObservedTraits } from '@lapidex/domain';
import type { JSONColumnType, Kysely } from 'kysely';
import type { CollectionRecord, ItemRecord } from '../models/collection.model.ts';
import type { MediaRecord } from '../models/media.model.ts';
import type { ScanRecord } from '../models/scan.model.ts';
import type { SessionRecord } from '../models/session.model.ts';
import type { SubscriptionRecord, TransactionRecord } from '../models/subscription.model.ts';
import type { UserRecord } from '../models/user.model.ts';

/** The schema after the latest migration. `CamelCasePlugin` maps these names to snake case. */
export interface Tables {
  users: UserRecord;
  sessions: SessionRecord;
  scans: Omit<ScanRecord, 'observed'> & { observed: JSONColumnType<ObservedTraits> };
  subscriptions: Omit<SubscriptionRecord, 'transactions'> & {
    transactions: JSONColumnType<TransactionRecord[]>;
  };
  collections: CollectionRecord;
  collectionItems: ItemRecord;
  media: MediaRecord;
  rateLimits: { key: string; points: number; expire: number | null };
}

export type QueryBuilder = Kysely<Tables>;
