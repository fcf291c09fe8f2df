import Sqlite from 'better-sqlite3';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { SqliteConnection, SqlParameters } from '@/services/database/database';

/** expo-sqlite's keys include the `$`; better-sqlite3's do not. */
function convertParameters(parameters: SqlParameters) {
  if (Array.isArray(parameters)) return parameters;
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [name.slice(1), value]),
  );
}

/** Real SQLite behind expo-sqlite's interface. */
export function openSqliteConnection(filePath: string): SqliteConnection {
  const sqlite = new Sqlite(filePath);
  return {
    execAsync: async (source) => void sqlite.exec(source),
    runAsync: async (source, parameters) =>
      sqlite.prepare(source).run(convertParameters(parameters)),
    getAllAsync: async <Row>(source: string, parameters: SqlParameters) =>
      sqlite.prepare(source).all(convertParameters(parameters)) as Row[],
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => void sqlite.close(),
  };
}

export function createDatabaseFiles() {
  const directory = mkdtempSync(path.join(tmpdir(), 'oriole-'));
  return {
    open: async (fileName: string) => openSqliteConnection(path.join(directory, fileName)),
    delete: async (fileName: string) => rmSync(path.join(directory, fileName)),
    listFileNames: () => readdirSync(directory),
    removeDirectory: () => rmSync(directory, { recursive: true, force: true }),
  };
}
