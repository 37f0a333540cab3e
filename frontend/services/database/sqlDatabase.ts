export type SqlValue = string | number | null;

/**
 * The part of expo-sqlite that the app uses. Every store shares one connection, on which a transaction would
 * also capture the other stores' statements, so each write is a single statement.
 */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}
