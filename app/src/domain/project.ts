import type { MediaItem } from './media';

export const PROJECT_COLORS = {
  Blue: '#1384FF',
  Green: '#009E5D',
  Red: '#DF322B',
  Purple: '#995DBB',
  Ochre: '#A96800',
  Teal: '#00858A',
  Pink: '#E24589',
  Grey: '#8C8986',
} as const;

export interface ProjectDraft {
  name: string;
  color: string;
  locked: boolean;
}

export interface Project extends ProjectDraft {
  id: string;
  archived: boolean;
  createdAt: string;
  lastUsedAt: string;
  sortIndex: number;
}

export interface ProjectSummary extends Project {
  itemCount: number;
  /** The newest item. A locked project has none, even while it is open. */
  cover: MediaItem | null;
}

export type SortOrder = 'lastUsed' | 'name' | 'created';

const names = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const comparers: Record<SortOrder, (a: Project, b: Project) => number> = {
  lastUsed: (a, b) => Date.parse(b.lastUsedAt) - Date.parse(a.lastUsedAt),
  name: (a, b) => names.compare(a.name, b.name),
  created: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
};

export function sortProjects<T extends Project>(projects: readonly T[], order: SortOrder): T[] {
  return [...projects].sort((a, b) => comparers[order](a, b) || b.sortIndex - a.sortIndex);
}

/** Offered for a new project, so that neighbours differ without the user choosing. */
export function leastUsedColor(projects: readonly Project[]): string {
  const uses = (color: string) => projects.filter((project) => project.color === color).length;
  return Object.values(PROJECT_COLORS).reduce((least, color) => (uses(color) < uses(least) ? color : least));
}
