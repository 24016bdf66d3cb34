import type { Work } from '../../domain/work';
import { isDamaged } from '../database/openDatabase';
import type { ItemRow } from '../database/schemas';
import { remakeThumbnail } from '../items/remakeThumbnail';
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
  for (const { name } of await files.list(DAMAGED)) await adoptStaged(parts, damagedFolder(name), findings);
  await adoptStaged(parts, PENDING, findings);
  for (const { id } of catalog.projects) {
    work.signal.throwIfAborted();
    await adoptFolder(parts, id, findings, work.signal);
  }

  for (const { id } of catalog.projects) {
    for (const batch of batches(await database.items.ids(id))) {
      await checkItems(parts, batch, findings, work.signal);
      done += batch.length;
      work.progress(done, Math.max(done, catalog.itemCount));
    }
  }
  await removeStrayThumbnails(parts, findings, work.signal);
  return findings.inWords();
}

async function checkItems(parts: Parts, ids: string[], findings: Findings, signal: AbortSignal) {
  signal.throwIfAborted();
  const needThumbnails = await parts.catalog.change(async () => {
    const rows = await settledRows(parts, ids);
    const sound = await forAll(rows, (row) => compareFiles(parts, row, findings));
    return rows.filter((_, at) => !sound[at]);
  });
  await forAll(
    needThumbnails,
    async (row) => {
      signal.throwIfAborted();
      if (await remakeThumbnail(parts, row)) findings.note('thumbnail');
    },
    DECODES_AT_ONCE,
  );
}

/** Notes what is wrong with the original and the edited copy, and says whether the thumbnail is sound. */
async function compareFiles({ files, catalog }: Parts, row: ItemRow, findings: Findings): Promise<boolean> {
  const project = catalog.find(row.projectId);
  const size = await files.size(row.filePath);
  if (size === null) findings.note('missing', project);
  else if (size !== row.sizeBytes) findings.note('changed', project);
  else if (row.edited && (await files.size(row.edited.filePath)) !== row.edited.sizeBytes)
    findings.note('missingEdit', project);
  return (await files.size(row.thumbPath)) === row.thumbBytes;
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
