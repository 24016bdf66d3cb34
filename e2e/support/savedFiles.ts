import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';

/** The folder of the origin-private file system that stands for the place the user picks. */
export const SAVED = 'saved-by-user';

/** Runs in the page. The system's Save dialog cannot be driven, so this answers with a real file handle. */
export function answerSaveDialogs(folder: string) {
  Object.assign(window, {
    async showSaveFilePicker({ suggestedName }: { suggestedName: string }) {
      if (!navigator.userActivation.isActive) throw new DOMException('Needs a user gesture', 'SecurityError');
      const root = await navigator.storage.getDirectory();
      const place = await root.getDirectoryHandle(folder, { create: true });
      return place.getFileHandle(suggestedName, { create: true });
    },
  });
}

/** Does something that saves a file, and takes that file once it is complete. */
export async function takeSavedFile(app: AppPage, save: () => Promise<unknown>) {
  await app.page.evaluate(answerSaveDialogs, SAVED);
  await save();
  // The bytes take the file's name only when its stream closes.
  const complete = async () =>
    (await app.storedFiles(`${SAVED}/`)).find(({ path, size }) => size > 0 && !path.endsWith('.crswap'))
      ?.path ?? '';
  await expect.poll(complete, { timeout: 60_000 }).not.toBe('');
  const path = await complete();
  const buffer = await app.readStored(path);
  await app.page.evaluate(
    async (folder) => (await navigator.storage.getDirectory()).removeEntry(folder, { recursive: true }),
    SAVED,
  );
  return { name: path.slice(SAVED.length + 1), buffer };
}
