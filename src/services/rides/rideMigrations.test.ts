import { migrateDatabase } from './rideMigrations';
import { openSqlJsDatabase } from '../../../test/rides/sqlJsDatabase';

const CREATE_TABLE = 'CREATE TABLE items (id INTEGER); INSERT INTO items VALUES (7);';
const ADD_COLUMN = "ALTER TABLE items ADD COLUMN name TEXT DEFAULT 'none';";

test('applies only the pending scripts and keeps existing rows', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);

  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.queryRows('SELECT * FROM items', [])).toEqual([{ id: 7, name: 'none' }]);
});

test('rolls back a script that fails', async () => {
  const database = await openSqlJsDatabase();

  const migration = migrateDatabase(database, [CREATE_TABLE, `${ADD_COLUMN} INVALID SQL;`]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.queryRows('SELECT * FROM items', [])).toEqual([{ id: 7 }]);
  expect(await database.queryRows('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
});

test('rejects a database from a newer release', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  await expect(migrateDatabase(database, [CREATE_TABLE])).rejects.toThrow(
    'Unsupported database version: expected at most 1, found 2',
  );
});
