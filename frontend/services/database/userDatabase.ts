import type { Services } from '../services';
import { migrateDatabase } from './migrateDatabase';
import type { SqlDatabase } from './sqlDatabase';

const USER_DATABASE_NAME = 'lapidex.db';

/** Append only: a released migration never changes. */
const MIGRATIONS = [
  `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE scans (id TEXT PRIMARY KEY, user_id TEXT, created_at TEXT NOT NULL, record TEXT NOT NULL)`,
  `CREATE TABLE collection_items (
     user_id TEXT NOT NULL, id TEXT NOT NULL, record TEXT NOT NULL, PRIMARY KEY (user_id, id)
   )`,
];

/** Opens the database of everything that the user creates. The catalog has its own file. */
export async function openUserDatabase(services: Services): Promise<SqlDatabase> {
  const database = await services.openDatabase(USER_DATABASE_NAME);
  await migrateDatabase(database, MIGRATIONS);
  return database;
}
