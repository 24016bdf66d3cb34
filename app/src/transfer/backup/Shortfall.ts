import { countOf } from '../../domain/wording';
import type { Manifest } from './format';

/** The items that a manifest promises and that have not been found, by project. */
export class Shortfall {
  private projects;

  constructor({ projects }: Manifest) {
    this.projects = new Map(projects.map(({ id, name, itemCount }) => [id, { name, missing: itemCount }]));
  }

  found(projectId: string) {
    const project = this.projects.get(projectId);
    if (project?.missing) project.missing--;
  }

  /** Counts only, since some of these projects may be locked. Empty if nothing is missing. */
  get lines(): string[] {
    return [...this.projects.values()]
      .filter(({ missing }) => missing > 0)
      .map(({ name, missing }) => `${name}: ${countOf(missing, 'item')}`);
  }
}
