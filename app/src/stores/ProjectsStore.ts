import { computed, makeObservable } from 'mobx';
import { FREE_PROJECT_LIMIT, mayCreateProject } from '../domain/entitlement';
import { UserError } from '../domain/errors';
import { sortProjects, type Project, type ProjectDraft, type ProjectSummary } from '../domain/project';
import { countOf } from '../domain/wording';
import type { Core } from './createStores';
import { mirror } from './mirror';

export const LIMIT_REACHED = `The free plan holds ${countOf(FREE_PROJECT_LIMIT, 'project')}.`;

export class ProjectsStore {
  private stored;

  constructor(
    private app: Core,
    private plan: { isPremium: boolean },
  ) {
    this.stored = mirror(app.library.projects.all$);
    makeObservable(this, { all: computed, active: computed, count: computed, lastUsedId: computed });
  }

  /** In the user's order, archived ones included. */
  get all(): ProjectSummary[] {
    return sortProjects(this.stored.get(), this.app.settings.current.sortOrder);
  }

  get active(): ProjectSummary[] {
    return this.all.filter((project) => !project.archived);
  }

  /** The project that Camera opens with. */
  get lastUsedId(): string | undefined {
    const { lastProjectId } = this.app.settings.current;
    const active = this.stored.get().filter((project) => !project.archived);
    return (active.find(({ id }) => id === lastProjectId) ?? sortProjects(active, 'lastUsed')[0])?.id;
  }

  get count(): number {
    return this.stored.get().length;
  }

  get itemCount(): number {
    return this.stored.get().reduce((sum, project) => sum + project.itemCount, 0);
  }

  get mayCreate(): boolean {
    return mayCreateProject(this.plan.isPremium, this.count);
  }

  find(id: string): ProjectSummary | undefined {
    return this.stored.get().find((project) => project.id === id);
  }

  async create(draft: ProjectDraft): Promise<Project> {
    if (!this.mayCreate) throw new UserError(LIMIT_REACHED);
    if (draft.locked) await this.prepareLock();
    return this.app.library.projects.create(draft);
  }

  /** False if the user did not authenticate. */
  async update(
    project: Project,
    changes: Partial<ProjectDraft & Pick<Project, 'archived'>>,
  ): Promise<boolean> {
    const { library, locks } = this.app;
    if (changes.locked && !project.locked) await this.prepareLock();
    const done = await locks.authorised([project.id], `Change ${project.name}`, async () => {
      await library.projects.update(project.id, changes);
      return true;
    });
    return done ?? false;
  }

  async setArchived(project: Project, archived: boolean) {
    if (!(await this.update(project, { archived }))) return;
    this.app.notices.info(archived ? `Archived ${project.name}` : `${project.name} is back in your projects`);
  }

  async remove({ id, name, itemCount }: ProjectSummary) {
    const { dialogs, jobs, library, locks } = this.app;
    if (jobs.askToWait()) return;
    const confirmed = await dialogs.confirm({
      title: `Delete ${name}?`,
      message: `This deletes the project and its ${countOf(itemCount, 'item')}. It cannot be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!confirmed) return;
    await locks.authorised([id], `Delete ${name}`, () => {
      // Not awaited, so that the project locks again while it runs.
      void jobs.run(`Deleting ${name}`, (work) => library.projects.remove(id, work));
    });
  }

  private async prepareLock() {
    if ((await this.app.ports.deviceLock.enrol()) !== 'passed') {
      throw new UserError("The lock wasn't set up. Try again, or save without it.");
    }
  }
}
