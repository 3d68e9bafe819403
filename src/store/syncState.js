/** The few values that sync keeps between runs, such as its cursor. */
export async function loadSyncState(sql) {
  const rows = await sql('SELECT name, value FROM syncState');
  return Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)]));
}

export async function saveSyncState(sql, values) {
  const entries = Object.entries(values);
  await sql(
    `REPLACE INTO syncState VALUES ${entries.map(() => '(?, ?)')}`,
    entries.flatMap(([name, value]) => [name, JSON.stringify(value)]),
  );
}
