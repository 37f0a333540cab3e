import type { SqlDatabase } from '../database/sqlDatabase';
import type { Scan } from './scan';

interface ScanRow {
  id: string;
  user_id: string | null;
  created_at: string;
  record: string;
}

/** Returns the scans of every user of this phone, newest first. */
export async function readScans(database: SqlDatabase): Promise<Scan[]> {
  const rows = await database.getAllAsync<ScanRow>(
    'SELECT * FROM scans ORDER BY created_at DESC, rowid DESC',
    [],
  );
  return rows.map((row) => ({
    ...JSON.parse(row.record),
    id: row.id,
    userId: row.user_id,
    createdAt: row.created_at,
  }));
}

export async function writeScan(
  database: SqlDatabase,
  { id, userId, createdAt, ...record }: Scan,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO scans (id, user_id, created_at, record) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET user_id = excluded.user_id, record = excluded.record`,
    [id, userId, createdAt, JSON.stringify(record)],
  );
}

export async function deleteScanRow(database: SqlDatabase, scanId: string): Promise<void> {
  await database.runAsync('DELETE FROM scans WHERE id = ?', [scanId]);
}
