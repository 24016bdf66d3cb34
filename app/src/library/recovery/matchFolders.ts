import { NewerFormatError } from '../database/openDatabase';
import type { Journal } from '../jobs/Journal';
import { finishMarkedWork } from '../jobs/finishMarkedWork';
import type { Parts } from '../openParts';
import { isId, MEDIA } from '../paths';
import { writeProjectFile } from '../projects/projectFile';
import { reviveProject } from '../projects/saveProject';
import type { Findings } from './Findings';

/**
 * Compares the projects with their folders, which is how lost rows and lost files show without a look
 * at each item. A folder that has no project brings it back, with its photos and videos.
 */
export async function matchFolders(parts: Parts, journal: Journal, findings: Findings): Promise<void> {
  const { files, catalog } = parts;
  const adoptions = await catalog.change(async () => {
    await finishMarkedWork(parts);
    const entries = await files.list(MEDIA);
    const folders = new Set(
      entries.filter(({ name, isFolder }) => isFolder && isId(name)).map(({ name }) => name),
    );

    for (const project of catalog.summaries$.value.filter(({ id }) => !folders.has(id))) {
      if (project.itemCount > 0) findings.note('missing', project, project.itemCount);
      await writeProjectFile(files, project);
    }

    const unknown = [...folders].filter((id) => !catalog.find(id));
    const planned = await journal.plan(unknown.map((projectId) => ({ kind: 'adoptFolder', projectId })));
    for (const id of unknown) {
      try {
        await reviveProject(parts, id);
        findings.note('project');
      } catch (failure) {
        if (!(failure instanceof NewerFormatError)) throw failure;
        findings.note('newer');
      }
    }
    return planned;
  });
  await journal.resume(adoptions, findings);
}
