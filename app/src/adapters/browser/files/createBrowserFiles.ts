import type { Files } from '../../../ports/Files';
import { wrap } from '../workers/connect';
import { workersCopy } from '../workers/copies';
import { blobSource } from './blobSource';
import type { FilesWorker } from './files.worker';

export function createBrowserFiles(): Files {
  const worker = wrap<FilesWorker>(new Worker(new URL('./files.worker', window.location.href)));
  return {
    open: async (path) => blobSource(await worker.readFile(path)),
    async create(path) {
      await worker.begin(path);
      return {
        write: (bytes) => worker.append(path, workersCopy(bytes)),
        close: () => worker.end(path),
        abort: () => worker.end(path).finally(() => worker.remove(path)),
      };
    },
    write: (path, bytes) => worker.writeFile(path, bytes),
    move: (from, to) => worker.move(from, to),
    remove: (path) => worker.remove(path),
    size: (path) => worker.size(path),
    list: (folder) => worker.list(folder),
    async url(path) {
      const uri = await worker.url(path);
      return uri === null ? null : { uri, release: () => void worker.release(uri) };
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    isPersistent: () => navigator.storage.persisted(),
    async requestPersistence() {
      await navigator.storage.persist();
    },
  };
}
