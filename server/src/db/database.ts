import { Kysely, PostgresDialect, type Generated } from 'kysely';
import { Migrator } from 'kysely/migration';
import pg from 'pg';
import type { Logger } from 'pino';
import { reasonOf } from '../failures';
import { migrations } from './migrations';

/** The columns that our own queries use. better-auth and the throttle read their tables themselves. */
interface Tables {
  user: { id: string; email: string };
  order: { id: Generated<string>; userId: string };
  purchase: {
    store: string;
    transactionId: string;
    orderId: string | null;
    purchasedAt: Date;
    refunded: Generated<boolean>;
    reportedAt: Generated<Date>;
  };
  ad: {
    id: Generated<string>;
    description: string;
    link: string;
    image: Buffer;
    imageType: string;
    createdAt: Generated<Date>;
  };
}

export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  pool: pg.Pool;
  answers: () => Promise<boolean>;
}

const TIMEOUT_MS = 5000;

/** Connects and applies the migrations. Any number of processes may do so at once. */
export async function openDatabase(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // Without these listeners a lost connection, idle or in use, would end the process.
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw new Error(`DATABASE_URL names a database that cannot be used: ${reasonOf(error)}`);
  }

  const answers = () =>
    pool.query('select 1').then(
      () => true,
      () => false,
    );
  return { db, pool, answers };
}
