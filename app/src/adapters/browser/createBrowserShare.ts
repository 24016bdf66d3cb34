import type { Files } from '../../ports/Files';
import type { Share, SharedFile } from '../../ports/Share';
import { delay } from '../shared/delay';
import { readFile } from './files/opfs';

/** Chromium drops downloads beyond ten in a second. */
const DOWNLOAD_SPACING_MS = 150;
/** Nothing says when a download has taken hold of its address. */
const ADDRESS_LIFE_MS = 60_000;

const hasShareSheet = () => 'canShare' in navigator;

/** False if the browser will not share these, as it refuses some kinds, sizes and numbers of files. */
async function offerToShareSheet(files: File[]): Promise<boolean> {
  if (!hasShareSheet() || !navigator.canShare({ files })) return false;
  return navigator.share({ files }).then(
    () => true,
    (failure: unknown) => failure instanceof DOMException && failure.name === 'AbortError',
  );
}

async function download(file: File) {
  // A copy in the browser's keeping, because the download outlasts the private file.
  const copy = await new Response(file.stream(), { headers: { 'Content-Type': file.type } }).blob();
  const href = URL.createObjectURL(copy);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
}

async function asFile({ path, name, mimeType }: SharedFile): Promise<File> {
  return new File([await readFile(path)], name, { type: mimeType });
}

export function createBrowserShare(files: Files): Share {
  return {
    needsFreshPress: () => hasShareSheet() && !navigator.userActivation.isActive,

    async send(shared) {
      try {
        const named = await Promise.all(shared.map(asFile));
        if (await offerToShareSheet(named)) return;
        for (const file of named) {
          if (file !== named[0]) await delay(DOWNLOAD_SPACING_MS);
          await download(file);
        }
      } finally {
        await Promise.all(shared.map(({ path }) => files.remove(path)));
      }
    },

    sweep: () => Promise.resolve(),
  };
}
