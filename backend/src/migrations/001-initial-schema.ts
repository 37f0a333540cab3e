import { sql, type Migration } from 'kysely';

const accountTables = sql`
  create table users (
    id uuid primary key,
    provider text not null,
    subject text not null,
    email text,
    password_hash text,
    recovery_code_hash text,
    unique (provider, subject)
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    renewed_at timestamptz not null
  );
  create index on sessions (user_id);

  -- rate-limiter-flexible defines these columns and their order.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
`;

const entitlementTables = sql`
  create table scans (
    installation_id uuid not null,
    id uuid not null,
    user_id uuid references users on delete set null,
    tier text not null,
    observed json not null,
    created_at timestamptz not null,
    primary key (installation_id, id)
  );
  create index on scans (user_id);
  create index on scans (created_at);

  create table subscriptions (
    store text not null,
    id text not null,
    user_id uuid references users on delete set null,
    installation_ids uuid[] not null,
    transactions jsonb not null,
    is_replaced boolean not null,
    checked_at timestamptz not null,
    primary key (store, id)
  );
  create index on subscriptions (user_id);
  create index on subscriptions using gin (installation_ids);
`;

const collectionTables = sql`
  create table collections (
    user_id uuid primary key references users on delete cascade,
    item_count integer not null,
    last_synced_at timestamptz not null,
    purged_through timestamptz
  );

  create table collection_items (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    stone_id text,
    custom_name text not null,
    photo_keys text[] not null,
    found_place text not null,
    found_date text,
    cost double precision,
    currency text not null,
    gift_from text not null,
    notes text not null,
    source_scan_id uuid,
    updated_at timestamptz not null,
    deleted boolean not null,
    synced_at timestamptz not null,
    primary key (user_id, id),
    unique (user_id, synced_at)
  );
  create index on collection_items (synced_at) where deleted;
  create index on collection_items using gin (photo_keys);

  create table media (
    user_id uuid not null references users on delete cascade,
    key text not null,
    content bytea not null,
    last_used_at timestamptz not null,
    primary key (user_id, key)
  );
  -- JPEG data does not compress further.
  alter table media alter column content set storage external;
`;

export const initialSchema: Migration = {
  async up(queryBuilder) {
    await accountTables.execute(queryBuilder);
    await entitlementTables.execute(queryBuilder);
    await collectionTables.execute(queryBuilder);
  },
};
