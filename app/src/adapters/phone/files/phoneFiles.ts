import { readDir } from '@dr.pogodin/react-native-fs';
import { Paths, type File } from 'expo-file-system';
import type { Files } from '../../../ports/Files';
import { fileAt, folderAt, plainPath } from './locations';
import { fileSink, fileSource, moveTo, remove } from './nativeFiles';
import { writing } from './writing';

const withFile = <T>(path: string, use: (file: File) => T) => Promise.resolve(path).then(fileAt).then(use);

export const phoneFiles: Files = {
  open: (path) => withFile(path, fileSource),

  create: (path) =>
    writing(() => {
      const file = fileAt(path);
      file.create({ intermediates: true, overwrite: true });
      return fileSink(file);
    }),

  // Through a handle, because on Android `File.write` does not notice a write that a full disk cut short.
  async write(path, bytes) {
    const sink = await phoneFiles.create(path);
    await sink.write(bytes).finally(() => sink.close());
  },

  move: (from, to) => moveTo(fileAt(from), fileAt(to)),
  remove: (path) => remove(fileAt(path)),
  size: (path) => withFile(path, (file) => (file.exists ? file.size : null)),

  async list(path) {
    const folder = folderAt(path);
    // Not `Directory.list`, which holds the JavaScript thread and makes a native object of each entry.
    const entries = folder.exists ? await readDir(plainPath(folder)) : [];
    return entries.map((entry) => ({ name: entry.name, isFolder: entry.isDirectory() }));
  },

  url: (path) => withFile(path, (file) => (file.exists ? { uri: file.uri, release: () => undefined } : null)),
  freeBytes: () => Promise.resolve(Paths.availableDiskSpace),
  isPersistent: () => Promise.resolve(true),
  requestPersistence: () => Promise.resolve(),
};
