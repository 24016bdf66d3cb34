import { MEDIA_FORMATS } from '../../domain/media';
import { chunksOf } from '../../formats/chunksOf';
import type { Files } from '../../ports/Files';
import type { PickedFile, Pickers } from '../../ports/Pickers';
import { createBrowserShare } from './createBrowserShare';
import { blobSource } from './files/blobSource';
import { chooseFiles } from './pickers/chooseFiles';
import { downloadedDestination, pickedDestination } from './pickers/destinations';
import { watchDrops } from './pickers/watchDrops';

// Extensions too, because a system that has never met HEIC does not count it as an image.
const MEDIA = ['image/*', 'video/*', ...Object.keys(MEDIA_FORMATS).map((format) => `.${format}`)].join();

export function createBrowserPickers(files: Files): Pickers {
  const onDrop = watchDrops();

  const picked = (file: File): PickedFile => ({
    name: file.name,
    size: file.size,
    modifiedAt: new Date(file.lastModified).toISOString(),
    open: () => Promise.resolve(blobSource(file)),
    async bringTo(path, signal) {
      const sink = await files.create(path);
      try {
        for await (const chunk of chunksOf(blobSource(file), signal)) await sink.write(chunk);
      } finally {
        await sink.close();
      }
    },
    release: () => Promise.resolve(),
  });

  return {
    pickMedia: async () => (await chooseFiles({ accept: MEDIA, multiple: true })).map(picked),
    pickFile: async () => (await chooseFiles({})).map(picked)[0] ?? null,
    pickDestination: (name, mimeType) =>
      window.showSaveFilePicker
        ? pickedDestination(name)
        : downloadedDestination({ files, share: createBrowserShare(files) }, name, mimeType),
    onDrop: (listener) => onDrop({ ...listener, drop: (dropped) => listener.drop(dropped.map(picked)) }),
  };
}
