import { Emitter } from '../events';
import type { SqlConnection, SqlValue } from '../platform/types';
import { TaskQueue } from '../TaskQueue';

export interface SqlReader {
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  /** Names the collections or tables whose queries the commit invalidates. */
  markChanged(...topics: string[]): void;
}

/** Serializes access to one connection, so that no read sees an uncommitted transaction. */
export class Database implements SqlReader {
  /** Emits the changed topics after each commit. */
  readonly changes = new Emitter<ReadonlySet<string>>();
  private readonly queue = new TaskQueue();

  constructor(private readonly connection: SqlConnection) {}

  query<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return this.queue.run(() => this.execute<Row>(sql, parameters));
  }

  /** `work` must use its `transaction` argument: a call on the database would wait forever. */
  async transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTopics = new Set<string>();
    const result = await this.queue.run(async () => {
      await this.execute('BEGIN IMMEDIATE');
      try {
        const value = await work({
          query: (sql, parameters) => this.execute(sql, parameters),
          markChanged: (...topics) => topics.forEach(topic => changedTopics.add(topic)),
        });
        await this.execute('COMMIT');
        return value;
      } catch (error) {
        // After a full disk SQLite has already rolled back and ROLLBACK fails; keep the cause.
        await this.execute('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    if (changedTopics.size > 0) {
      this.changes.emit(changedTopics);
    }
    return result;
  }

  close(): Promise<void> {
    return this.queue.run(() => this.connection.close());
  }

  private execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return this.connection.execute(sql, parameters) as Promise<Row[]>;
  }
}
