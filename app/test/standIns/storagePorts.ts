import { randomUUID } from 'node:crypto';
import { standInDeviceLock } from './deviceLock';
import { nodeFiles } from './nodeFiles';
import { nodeImages } from './nodeImages';
import { nodeSql } from './nodeSql';

/** What `openLibrary` needs, on real files and real SQLite under `root`. */
export function storagePorts(root) {
  const files = nodeFiles(root);
  return {
    root,
    now: () => new Date(),
    newId: () => randomUUID(),
    files,
    sql: nodeSql(root),
    images: nodeImages(root, files),
    deviceLock: standInDeviceLock(),
  };
}
