import initSqlJs, { type Database, type SqlValue, type Statement } from 'sql.js';

import { phone } from './phoneState';

const openPaths = new Set<string>();

class NativeStatement {
  statement!: Statement;

  async runAsync(_database: NativeDatabase, parameters: Record<number, SqlValue>) {
    this.statement.bind(Object.values(parameters));
    const firstRowValues = this.statement.step() ? this.statement.get() : [];
    return { lastInsertRowId: 0, changes: 0, firstRowValues };
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  private database: Database | undefined;

  constructor(private readonly path: string) {}

  async initAsync() {
    const sqlJs = await initSqlJs();
    this.database = phone.databases.get(this.path) ?? new sqlJs.Database();
    phone.databases.set(this.path, this.database);
    openPaths.add(this.path);
  }

  async execAsync(sql: string) {
    this.getOpenDatabase().exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = this.getOpenDatabase().prepare(sql);
  }

  async closeAsync() {
    this.database = undefined;
    openPaths.delete(this.path);
  }

  private getOpenDatabase() {
    if (!this.database) throw new Error('Access to closed resource');
    return this.database;
  }
}

export const ExpoSQLite = {
  defaultDatabaseDirectory: '/Documents/SQLite',
  NativeDatabase,
  NativeStatement,
  async ensureDatabasePathExistsAsync() {},
  async deleteDatabaseAsync(path: string) {
    if (openPaths.has(path)) throw new Error(`Unable to delete open database ${path}`);
    if (!phone.databases.delete(path)) throw new Error(`Database ${path} not found`);
  },
};
