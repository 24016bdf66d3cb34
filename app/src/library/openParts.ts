import { FREE_ENTITLEMENT } from '../domain/entitlement';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { DevicePorts } from '../ports/Ports';
import type { SqlConnection } from '../ports/Sql';
import { Catalog } from './Catalog';
import { isDamaged, NewerFormatError, openDatabase } from './database/openDatabase';
import { Gate } from './Gate';
import { openKept } from './openKept';
import { SUSPECT_MARK } from './paths';
import { Scratch } from './Scratch';
import { undoOnFailure } from './tasks';

export type LibraryPorts = Pick<DevicePorts, 'now' | 'newId' | 'sql' | 'files' | 'images' | 'deviceLock'>;

/** What the library's operations share. */
export type Parts = Awaited<ReturnType<typeof load>>;

async function load(ports: LibraryPorts, sql: SqlConnection) {
  const database = await openDatabase(sql, ports.files);
  return undoOnFailure(async () => {
    const catalog = await Catalog.open(database);
    return {
      ports,
      files: ports.files,
      database,
      catalog,
      gate: new Gate(ports.deviceLock, catalog, database),
      scratch: new Scratch(ports),
      settings: await openKept(database.kept, 'settings', DEFAULT_SETTINGS),
      entitlement: await openKept(database.kept, 'entitlement', FREE_ENTITLEMENT),
      /** The staged files that are still being written, which recovery must leave alone. */
      arriving: new Set<string>(),
    };
  }, database.release);
}

/** Null only if SQLite itself finds damage: a full or busy disk is no reason to give up a database. */
async function loadUnlessDamaged(
  ports: LibraryPorts,
  sql: SqlConnection,
  suspect: boolean,
): Promise<Parts | null> {
  if (suspect) {
    if (await isDamaged(sql)) return null;
    await ports.files.remove(SUSPECT_MARK);
  }
  try {
    return await load(ports, sql);
  } catch (failure) {
    if (!(failure instanceof NewerFormatError) && (await isDamaged(sql))) return null;
    throw failure;
  }
}

/** A damaged database is set aside, and a new one takes its place. */
export async function openParts(ports: LibraryPorts, onWaiting: () => void) {
  async function attempt() {
    // Asked first and awaited later, so that the files and the database start up side by side.
    const mark = ports.files.size(SUSPECT_MARK).catch(() => null);
    const sql = await ports.sql.open(onWaiting);
    const suspect = (await mark) !== null;
    const parts = await undoOnFailure(
      () => loadUnlessDamaged(ports, sql, suspect),
      () => sql.close(),
    );
    if (!parts) await sql.close();
    return parts;
  }

  const sound = await attempt();
  if (sound) return { parts: sound, wasDamaged: false };
  await ports.sql.setAside();
  const fresh = await attempt();
  if (!fresh) throw new Error('The new database is damaged too');
  return { parts: fresh, wasDamaged: true };
}
