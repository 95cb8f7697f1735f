import type { TestDatabase } from './testDatabase';

/** Inserts by column name, as staff do in their console, and returns the stored row. */
export async function insertRow(database: TestDatabase, tableName: string, row: object) {
  const columns = Object.keys(row);
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  const [storedRow] = await database.query(
    `insert into ${tableName} (${columns.join()}) values (${placeholders.join()}) returning *`,
    Object.values(row),
  );
  return storedRow;
}
