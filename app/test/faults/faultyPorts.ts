import fs from 'node:fs';
import { readAll } from '../../src/formats/readAll';
import { standInDeviceLock } from '../standIns/deviceLock';
import { nodeFiles } from '../standIns/nodeFiles';
import { nodeSql } from '../standIns/nodeSql';

export class InjectedFault extends Error {}

/**
 * `failure`: that one call fails. `outage`: so does every call until `endOutage`. `stop`: the process
 * dies there, so nothing after it reaches the disk.
 */
export const FAULT_KINDS = ['failure', 'outage', 'stop'];

/**
 * The library's ports on real files and SQLite, with a fault at the call numbered `fault.at`. A write
 * that it hits is cut off halfway. Calls count only while `armed`.
 */
export function faultyPorts(root, { fault, now, newId }) {
  const state = { armed: false, calls: 0, down: false, stopped: false };
  const guarded =
    (call, cutOff) =>
    async (...parameters) => {
      if (state.down) throw new InjectedFault();
      if (!state.armed || state.calls++ !== fault?.at) return call(...parameters);
      state.down = fault.kind !== 'failure';
      state.stopped = fault.kind === 'stop';
      await cutOff?.(...parameters);
      throw new InjectedFault();
    };

  const disk = nodeFiles(root);
  const files = {
    ...Object.fromEntries(
      ['open', 'move', 'remove', 'size', 'list', 'url'].map((name) => [name, guarded(disk[name])]),
    ),
    write: guarded(disk.write, (path, bytes) => disk.write(path, bytes.subarray(0, bytes.length / 2))),
  };

  const database = nodeSql(root);
  /** Closing tidies the log away, which a process that dies never gets to do. */
  async function close(connection) {
    const paths = state.stopped ? [database.file, `${database.file}-wal`].filter(fs.existsSync) : [];
    const left = paths.map((path) => [path, fs.readFileSync(path)]);
    await connection.close();
    for (const [path, bytes] of left) fs.writeFileSync(path, bytes);
  }
  const sql = {
    open: guarded(async () => {
      const connection = await database.open();
      return { exec: guarded(connection.exec), all: guarded(connection.all), close: () => close(connection) };
    }),
    setAside: guarded(database.setAside),
    removeSetAside: guarded(database.removeSetAside),
  };

  // These decode nothing, and so accept a cut-off picture, as the most lenient decoder would.
  const images = {
    async thumbnail(source, _kind, target) {
      await files.write(target, (await readAll(files, source)).subarray(2));
      return { width: 3, height: 4 };
    },
    async paint({ layers }, { path, thumbPath }) {
      await files.write(path, (await readAll(files, layers[0].path)).subarray(1));
      await images.thumbnail(path, 'photo', thumbPath);
    },
  };

  return {
    state,
    endOutage: () => (state.down = state.stopped),
    ports: { root, now, newId, files, sql, images, deviceLock: standInDeviceLock() },
  };
}
