import { UserError } from '../domain/errors';
import type { Step } from './database/schemas';
import { createIntake } from './intake/createIntake';
import { createItems } from './items/createItems';
import { Journal } from './jobs/Journal';
import { stepsToRemoveProject } from './jobs/removeProject';
import type { Library } from './Library';
import { openParts, type LibraryPorts } from './openParts';
import { createProjects } from './projects/createProjects';
import { checkLibrary } from './recovery/checkLibrary';
import { recover } from './recovery/recover';
import { removeUnreadable } from './recovery/unreadable';

/** Resolves as soon as the projects can be shown. Recovery goes on behind the first screen. */
export async function openLibrary(ports: LibraryPorts, onWaiting: () => void): Promise<Library> {
  const { parts, wasDamaged } = await openParts(ports, onWaiting);
  const { database, catalog, gate } = parts;
  const journal = new Journal(parts);
  const recovered = recover(parts, journal, wasDamaged);

  return {
    projects: createProjects(parts, journal, recovered),
    items: createItems(parts, journal),
    intake: createIntake(parts),
    locks: gate,
    settings: parts.settings,
    entitlement: parts.entitlement,
    bytesUsed$: catalog.bytesUsed$,
    recovered,
    check: (work) => recovered.then(() => checkLibrary(parts, journal, work)),
    withScratch: (task) => parts.scratch.lend(task),
    unreadableBytes: () => catalog.unreadableBytes,

    async removeUnreadable(projectIds) {
      for (const id of projectIds) gate.requireOpen(id);
      await catalog.change(() => removeUnreadable(parts, projectIds));
    },

    async deleteAll(work) {
      const authorised = new Set(catalog.projects.map(({ id }) => id));
      for (const id of authorised) gate.requireOpen(id);
      // Recovery may yet bring back a locked project.
      await recovered;
      const { projects } = catalog;
      for (const { id } of projects) if (!authorised.has(id)) gate.requireOpen(id);
      const steps: Step[] = [];
      for (const { id } of projects) steps.push(...(await stepsToRemoveProject(parts, id)));
      await journal.run([...steps, { kind: 'wipe' }], work);
      if (catalog.projects.length > 0)
        throw new UserError('What you added after choosing to delete was kept. The rest is deleted.');
    },

    async close() {
      await catalog.close();
      await recovered;
      await database.release().finally(() => database.connection.close());
    },
  };
}
