import { MIGRATIONS } from './migrations';
import { ReadWriteLock } from './read-write-lock';

export type SqlValue = string | number | null;
/** Positional values for `?`, or named values whose keys include the `$`. */
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlParameters): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlParameters): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFiles {
  open(fileName: string): Promise<SqliteConnection>;
  delete(fileName: string): Promise<void>;
}

export interface SqlReader {
  getAll<Row>(source: string, parameters?: SqlParameters): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  run(source: string, parameters?: SqlParameters): Promise<unknown>;
}

/** `content` is downloaded material; `user` is everything else. */
export type ChangeScope = 'user' | 'content';

/** Returns the only column of the first row of a query such as `SELECT count(*) ...`. */
export async function getNumber(
  reader: SqlReader,
  source: string,
  parameters?: SqlParameters,
): Promise<number> {
  const [row] = await reader.getAll<Record<string, number | null>>(source, parameters);
  return Object.values(row ?? {})[0] ?? 0;
}

/** Large pages and a 16 MB cache keep the indexes of a long history in memory after few reads. */
const CONNECTION_SETTINGS =
  'PRAGMA page_size = 16384; PRAGMA cache_size = -16000; PRAGMA journal_mode = WAL';

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/**
 * One user's SQLite file. A transaction runs alone, because on an expo-sqlite connection it
 * also captures every other statement that runs while it is open.
 */
export class Database implements SqlReader {
  private readonly lock = new ReadWriteLock();
  private readonly listeners = new Set<(scope: ChangeScope) => void>();

  private constructor(private readonly connection: SqliteConnection) {}

  static async open(connection: SqliteConnection): Promise<Database> {
    await connection.execAsync(CONNECTION_SETTINGS);
    await applyMigrations(connection);
    return new Database(connection);
  }

  getAll<Row>(source: string, parameters: SqlParameters = []): Promise<Row[]> {
    return this.lock.runRead(() => this.connection.getAllAsync<Row>(source, parameters));
  }

  /** Runs `task` in a transaction. `task` must use its argument: a call on `this` would deadlock. */
  async write(
    scope: ChangeScope,
    task: (transaction: Transaction) => Promise<unknown>,
  ): Promise<void> {
    const { connection } = this;
    const transaction: Transaction = {
      getAll: (source, parameters = []) => connection.getAllAsync(source, parameters),
      run: (source, parameters = []) => connection.runAsync(source, parameters),
    };
    await this.lock.runWrite(() =>
      connection.withTransactionAsync(async () => {
        await task(transaction);
      }),
    );
    this.listeners.forEach((listener) => listener(scope));
  }

  /** Calls `listener` after each committed write, until the returned function is called. */
  subscribe(listener: (scope: ChangeScope) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.lock.runWrite(() => this.connection.closeAsync());
  }
}
