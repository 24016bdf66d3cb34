import type { Parts } from '../openParts';
import { DAMAGED, EDITS, MEDIA, PENDING, THUMBS } from '../paths';
import { forAll } from '../tasks';

/** The last step of deleting everything. It spares what has been made since that was asked for. */
export function wipe({ ports, files, catalog, scratch, settings, arriving }: Parts): Promise<void> {
  return catalog.change(async () => {
    const pending = (await files.list(PENDING)).map(({ name }) => `${PENDING}/${name}`);
    const folders = catalog.projects.length === 0 ? [MEDIA, THUMBS, EDITS, DAMAGED] : [DAMAGED];
    await forAll([...folders, ...pending.filter((path) => !arriving.has(path))], (path) =>
      files.remove(path),
    );
    catalog.countUnreadable(new Map());
    await scratch.removeUnused();
    await ports.sql.removeSetAside();
    await settings.reset();
  });
}
