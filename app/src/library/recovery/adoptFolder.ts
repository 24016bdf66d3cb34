import { MEDIA_FORMATS, type MediaKind } from '../../domain/media';
import { groupBy } from '../groupBy';
import { rowFor } from '../intake/admit';
import { eraseRemovedItems } from '../jobs/removeItems';
import { settle, settledRows } from '../jobs/settle';
import type { Parts } from '../openParts';
import {
  derivedPaths,
  EDITS,
  homePath,
  isId,
  ownerOf,
  parseMediaName,
  projectFolder,
  THUMBS,
} from '../paths';
import { batches, DECODES_AT_ONCE, forAll } from '../tasks';
import type { Findings } from './Findings';
import { inspectFound, statedDate } from './inspectFound';

interface Orphan {
  id: string;
  projectId: string;
  kind: MediaKind;
  filePath: string;
}

/** Gives a row to each photo and video in a project's folder that has none. It deletes none of them. */
export async function adoptFolder(parts: Parts, projectId: string, findings: Findings, signal?: AbortSignal) {
  const { files, catalog } = parts;
  const orphans = catalog.find(projectId) ? await findOrphans(parts, projectId) : [];
  if (orphans.length === 0) return;
  const edits = groupBy(
    (await files.list(EDITS)).map(({ name }) => name),
    ownerOf,
  );
  await forAll(
    orphans,
    async (found) => {
      signal?.throwIfAborted();
      const orphan = await catalog.change(() => claim(parts, found, findings));
      if (!orphan) return;
      const capturedAt = (await statedDate(files, orphan)) ?? parts.ports.now().toISOString();
      // The copies go first: once the original has a row, nothing leads back here.
      for (const name of edits.get(orphan.id) ?? []) {
        await adopt(
          parts,
          await releaseEditedCopy(parts, projectId, name),
          capturedAt,
          findings,
          'editedCopy',
        );
      }
      await adopt(parts, orphan, capturedAt, findings, 'orphan');
    },
    DECODES_AT_ONCE,
  );
}

async function findOrphans({ files, database }: Parts, projectId: string): Promise<Orphan[]> {
  const folder = projectFolder(projectId);
  const present = (await files.list(folder)).flatMap(({ name, isFolder }) => {
    const media = isFolder ? null : parseMediaName(name);
    return media
      ? { id: media.stem, projectId, kind: MEDIA_FORMATS[media.format].kind, filePath: `${folder}/${name}` }
      : [];
  });
  const orphans: Orphan[] = [];
  for (const batch of batches(present)) {
    const owned = new Set((await database.items.byIds(batch.map(({ id }) => id))).map((row) => row.filePath));
    orphans.push(...batch.filter(({ filePath }) => !owned.has(filePath)));
  }
  return orphans;
}

/** Null if the file turns out to have a row, or to be gone. Otherwise the file, under an id that is free. */
async function claim(parts: Parts, found: Orphan, findings: Findings): Promise<Orphan | null> {
  const { ports, files, database, catalog } = parts;
  await eraseRemovedItems(parts);
  const [row] = await settledRows(parts, [found.id]);
  if (row?.filePath === found.filePath || (await files.size(found.filePath)) === null) return null;
  if (!row && isId(found.id)) return found;

  if (row && (await files.size(row.filePath)) === null) {
    // The row and the folder disagree on the project, and a locked folder wins.
    const projectId = catalog.require(found.projectId).locked ? found.projectId : row.projectId;
    await database.items.update([row], () => ({ projectId, filePath: found.filePath, unsettled: true }));
    await settle(parts, [row.id]);
    findings.note('misplaced', catalog.find(projectId));
    return null;
  }
  const renamed = { ...found, id: ports.newId() };
  await files.move(found.filePath, homePath(renamed));
  return { ...renamed, filePath: homePath(renamed) };
}

/** What the edit was went with the row, but the picture that it made can stand as a photo of its own. */
async function releaseEditedCopy({ ports, files }: Parts, projectId: string, name: string): Promise<Orphan> {
  const copy = { id: ports.newId(), projectId, kind: 'photo', filePath: `${EDITS}/${name}` } as const;
  await files.remove(`${THUMBS}/${name}`);
  await files.move(copy.filePath, homePath(copy));
  return { ...copy, filePath: homePath(copy) };
}

async function adopt(
  parts: Parts,
  orphan: Orphan,
  capturedAt: string,
  findings: Findings,
  as: 'orphan' | 'editedCopy',
) {
  const { database, catalog } = parts;
  const found = { ...orphan, capturedAt, thumbPath: derivedPaths(orphan.id).thumbPath };
  const facts = await inspectFound(parts, found);
  if (facts) await catalog.change(async () => database.items.insert([await rowFor(parts, found, facts)]));
  findings.note(facts ? as : 'unreadable', catalog.find(orphan.projectId));
}
