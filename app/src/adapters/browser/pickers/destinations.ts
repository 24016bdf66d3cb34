import { randomUUID } from 'expo-crypto';
import type { ByteSink } from '../../../ports/bytes';
import type { Files } from '../../../ports/Files';
import type { Share } from '../../../ports/Share';
import { needingSpace } from '../files/opfs';

declare global {
  interface Window {
    /** Only Chromium has this. */
    showSaveFilePicker?: (options: {
      suggestedName: string;
    }) => Promise<FileSystemFileHandle & { remove(): Promise<void> }>;
  }
}

/** Writes straight to the place that the user picks. Null if they cancel. */
export async function pickedDestination(suggestedName: string): Promise<ByteSink | null> {
  const handle = await window.showSaveFilePicker?.({ suggestedName }).catch((failure: unknown) => {
    if (failure instanceof DOMException && failure.name === 'AbortError') return null;
    throw failure;
  });
  if (!handle) return null;
  const stream = await handle.createWritable();
  return {
    write: (bytes) => needingSpace(() => stream.write(bytes)),
    close: () => needingSpace(() => stream.close()),
    // The picker has already made an empty file.
    abort: () => stream.abort().finally(() => handle.remove()),
  };
}

/** For browsers that cannot write to a picked place: fills a private file, then hands it over. */
export async function downloadedDestination(
  { files, share }: { files: Files; share: Share },
  name: string,
  mimeType: string,
): Promise<ByteSink> {
  const path = `scratch/${randomUUID()}`;
  const sink = await files.create(path);
  return { ...sink, close: () => sink.close().then(() => share.send([{ path, name, mimeType }])) };
}
