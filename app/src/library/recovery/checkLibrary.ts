import type { Work } from '../../domain/work';
import { isDamaged } from '../database/openDatabase';
import type { ItemRow } from '../database/schemas';
import { remakeThumbnail } from '../items/remakeThumbnail';
import { paintAgain } from '../items/saveEdit';
import type { Journal } from '../jobs/Journal';
import { pathsOf } from '../jobs/removeItems';
import { settledRows } from '../jobs/settle';
import type { Parts } from '../openParts';
import { DAMAGED, damagedFolder, ownerOf, PENDING, SUSPECT_MARK, THUMBS } from '../paths';
import { writeProjectFile } from '../projects/projectFile';
import { batches, DECODES_AT_ONCE, forAll } from '../tasks';
import { adoptFolder } from './adoptFolder';
import { adoptStaged } from './adoptStaged';
import { Findings } from './Findings';
import { matchFolders } from './matchFolders';
import { measureUnreadable } from './unreadable';

/** Compares every row with its files and every file with its row. It deletes no row and no original. */
export async function checkLibrary(parts: Parts, journal: Journal, work: Work): Promise<string[]> {
  const { files, database, catalog } = parts;
  const findings = new Findings();
  let done = 0;
  work.progress(done, catalog.itemCount);

  if (await database.connection.read(isDamaged)) {
    await files.write(SUSPECT_MARK, new Uint8Array());
    findings.note('damageFound');
    return findings.inWords();
  }

  await catalog.change(() => forAll(catalog.projects, (project) => writeProjectFile(files, project)));
  await matchFolders(parts, journal, findings);
  // What would not open once gets another try, in case the decoder was at fault and not the file.
  const setAside = (await files.list(DAMAGED)).map(({ name }) => damagedFolder(name));
  for (const folder of [...setAside, PENDING])
    await findings.attempt(adoptStaged(parts, folder, findings), 'skipped');
  await catalog.change(() => measureUnreadable(parts));
  for (const { id } of catalog.projects) {
    work.signal.throwIfAborted();
    await findings.attempt(adoptFolder(parts, id, findings, work.signal), 'skipped');
  }

  for (const { id } of catalog.projects) {
    for (const batch of batches(await database.items.ids(id))) {
      await findings.attempt(checkItems(parts, batch, findings, work.signal), 'skipped');
      work.signal.throwIfAborted();
      done += batch.length;
      work.progress(done, Math.max(done, catalog.itemCount));
    }
  }
  await removeStrayThumbnails(parts, findings, work.signal);
  return findings.inWords();
}

async function checkItems(parts: Parts, ids: string[], findings: Findings, signal: AbortSignal) {
  const { catalog } = parts;
  const compared = await catalog.change(async () =>
    forAll(
      await settledRows(parts, ids),
      async (row) => ({ row, fault: await faultOf(parts, row) }) as const,
    ),
  );
  await forAll(
    compared,
    async ({ row, fault }) => {
      signal.throwIfAborted();
      if (fault === 'edit' && row.edited) await paintAgain(parts, row, row.edited.edit);
      const isHopeless = fault === 'thumbnail' && !(await remakeThumbnail(parts, row));
      if (fault) findings.note(isHopeless ? 'changed' : fault, catalog.find(row.projectId));
    },
    DECODES_AT_ONCE,
  );
}

/** The worst that is wrong with an item's files. */
async function faultOf({ files }: Parts, row: ItemRow) {
  const size = await files.size(row.filePath);
  if (size !== row.sizeBytes) return size === null ? 'missing' : 'changed';
  if (row.edited && (await files.size(row.edited.filePath)) !== row.edited.sizeBytes) return 'edit';
  return (await files.size(row.thumbPath)) === row.thumbBytes ? null : 'thumbnail';
}

async function removeStrayThumbnails(
  { files, database, catalog, arriving }: Parts,
  findings: Findings,
  signal: AbortSignal,
) {
  for (const names of batches((await files.list(THUMBS)).map(({ name }) => name))) {
    signal.throwIfAborted();
    await catalog.change(async () => {
      const used = new Set((await database.items.byIds(names.map(ownerOf))).flatMap(pathsOf));
      for (const name of names.filter((name) => !used.has(`${THUMBS}/${name}`))) {
        if ([...arriving].some((path) => path.includes(ownerOf(name)))) continue;
        await files.remove(`${THUMBS}/${name}`);
        findings.note('stray');
      }
    });
  }
}
