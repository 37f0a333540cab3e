/** Returns `records` as a JSON array with one record per line, so that a diff shows the records that changed. */
export function serializeRecords(records: readonly object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`;
}
