import type { Details } from '../../domain/details';

/** Where the user is in Viewer. */
export interface Place {
  itemId: string;
  /** What Details held when the project locked. */
  draft: Record<keyof Details, string> | null;
}
