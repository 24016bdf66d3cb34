import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Only its server is used: development and tests make databases of their own beside the one that it names. */
const POSTGRES_URL = process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

export async function administer(statement: string, values: string[] = []) {
  const client = new pg.Client({ connectionString: POSTGRES_URL, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await administer('select from pg_database where datname = $1', [name]);
  if (!rowCount) await administer(`create database ${pg.escapeIdentifier(name)}`);
  return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
}

export async function createTemporaryDatabase() {
  const name = `photo_organizer_test_${randomUUID().slice(0, 8)}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
