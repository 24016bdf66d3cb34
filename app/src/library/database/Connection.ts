import pLimit from 'p-limit';
import { DiskFullError, UserError } from '../../domain/errors';
import type { Files } from '../../ports/Files';
import type { SqlConnection, SqlValue } from '../../ports/Sql';
import { SCRATCH } from '../paths';

/** More than the largest write of rows needs. */
const PROBE_BYTES = 4_000_000;

/** SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB. No platform passes on the codes. */
export const saysDamaged = (failure: unknown) => /malformed|not a database/i.test(String(failure));

/** Runs one job at a time on the database, and gives its failures their cause. */
export class Connection {
  private queue = pLimit(1);

  constructor(
    private sql: SqlConnection,
    private files: Files,
  ) {}

  all<Row>(statement: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.read((sql) => sql.all<Row>(statement, parameters));
  }

  /** No write comes between the statements of one job. */
  read<T>(job: (sql: SqlConnection) => Promise<T>): Promise<T> {
    return this.queue(job, this.sql).catch((cause: unknown) => {
      if (!saysDamaged(cause)) throw cause;
      throw new UserError("The library's index is damaged. Run Check library in Settings.", { cause });
    });
  }

  write<T>(job: (sql: SqlConnection) => Promise<T>): Promise<T> {
    return this.read((sql) =>
      job(sql).catch(async (cause: unknown) => {
        throw (await this.isDiskFull()) ? new DiskFullError({ cause }) : cause;
      }),
    );
  }

  /** The write-ahead log holds earlier versions of rows, deleted ones included. */
  eraseLog(): Promise<void> {
    return this.write((sql) => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  close(): Promise<void> {
    return this.queue(() => this.sql.close());
  }

  // In a browser neither SQLite's error nor the estimate of free space tells, so this tries a write.
  private async isDiskFull(): Promise<boolean> {
    const path = `${SCRATCH}/probe`;
    return this.files
      .write(path, new Uint8Array(PROBE_BYTES))
      .finally(() => this.files.remove(path))
      .then(
        () => false,
        (failure: unknown) => failure instanceof DiskFullError,
      );
  }
}
