import { admit, rowFor, removeStaged } from '../intake/admit';
import { settledRows } from '../jobs/settle';
import type { Staged } from '../Library';
import type { Parts } from '../openParts';
import { damagedFolder, isCapture, nameOf, parseMediaName, parseStaged } from '../paths';
import { reviveProject } from '../projects/saveProject';
import { DECODES_AT_ONCE, forAll } from '../tasks';
import type { Findings } from './Findings';
import { inspectFound } from './inspectFound';

/** Deals with each staged file in the folder that nobody is writing any more. */
export async function adoptStaged(parts: Parts, folder: string, findings: Findings): Promise<void> {
  const { files, arriving } = parts;
  const names = (await files.list(folder))
    .map(({ name }) => name)
    .filter((name) => ![...arriving].some((path) => `${folder}/${name}`.startsWith(path)));
  // A camera keeps its working files beside the shot, under the shot's name with another ending.
  await forAll(
    names.filter((name) => !parseMediaName(name)),
    (name) => files.remove(`${folder}/${name}`),
  );
  await forAll(
    names.flatMap((name) => parseStaged(folder, name) ?? []),
    async (staged) => {
      const isDone = await parts.catalog.change(() => finishWithoutDecoding(parts, staged, findings));
      if (!isDone) await adoptCapture(parts, staged, findings);
    },
    DECODES_AT_ONCE,
  );
}

async function finishWithoutDecoding(parts: Parts, staged: Staged, findings: Findings): Promise<boolean> {
  const { files, catalog } = parts;
  const [row] = await settledRows(parts, [staged.id]);
  const size = await files.size(staged.filePath);
  if (size === null) return true;
  if (row) {
    const isAwaited = size === row.sizeBytes && (await files.size(row.filePath)) === null;
    await (isAwaited ? files.move(staged.filePath, row.filePath) : files.remove(staged.filePath));
    return true;
  }
  if (isCapture(staged) && size > 0) return false;
  await removeStaged(parts, staged);
  if (isCapture(staged)) findings.note('empty', catalog.find(staged.projectId));
  return true;
}

async function adoptCapture(parts: Parts, staged: Staged, findings: Findings) {
  const { files, catalog } = parts;
  const facts = await inspectFound(parts, staged);
  await catalog.change(async () => {
    if (facts) {
      await reviveProject(parts, staged.projectId);
      await admit(parts, staged, await rowFor(parts, staged, facts));
    } else {
      const aside = `${damagedFolder(staged.projectId)}/${nameOf(staged.filePath)}`;
      await files.remove(staged.thumbPath);
      if (staged.filePath !== aside) await files.move(staged.filePath, aside);
    }
  });
  findings.note(facts ? 'capture' : 'unreadable', catalog.find(staged.projectId));
}
