import { makeAutoObservable } from 'mobx';
import type { Details } from '../../domain/details';

/** Where the user is in Viewer. It is kept above the lock's gate, so that it outlasts a relock. */
export class Place {
  /** By item, what Details held when the project locked or a save failed. */
  readonly drafts = new Map<string, Record<keyof Details, string>>();
  unsaved = false;

  constructor(public itemId: string) {
    makeAutoObservable(this, { itemId: false, drafts: false });
  }

  setUnsaved(unsaved: boolean) {
    this.unsaved = unsaved;
  }
}
