import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { MediaItem } from '../../domain/media';
import type { ProjectSummary } from '../../domain/project';
import { foldForSearch } from '../../domain/searchText';
import { coalesce } from '../coalesce';
import type { Stores } from '../createStores';

export const MAX_NOTE_RESULTS = 100;

/** Finds projects and notes as the user types. A slow query never queues behind each letter. */
export class SearchStore {
  text = '';
  private found: { text: string; items: MediaItem[] } = { text: '', items: [] };
  private search;

  constructor(private app: Pick<Stores, 'library' | 'locks' | 'notices' | 'projects'>) {
    this.search = coalesce(
      () => this.findNotes(),
      (failure) => app.notices.fail(failure, "Couldn't search; try again"),
    );
    makeAutoObservable<this, 'app' | 'found'>(this, { app: false, found: observableRef }, { autoBind: true });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    const changes = this.app.library.items.changed$.subscribe(this.search);
    return () => changes.unsubscribe();
  }

  get projects(): ProjectSummary[] {
    const wanted = foldForSearch(this.text.trim());
    return this.app.projects.all.filter(({ name }) => foldForSearch(name).includes(wanted));
  }

  /** A project may have been locked since its notes were found. */
  get notes(): MediaItem[] {
    return this.found.items.filter(({ projectId }) => !this.app.projects.find(projectId)?.locked);
  }

  get settled(): boolean {
    return this.found.text === this.text;
  }

  type(text: string) {
    this.text = text;
    this.search();
  }

  private async findNotes() {
    const { text } = this;
    const items = text.trim() ? await this.app.library.items.search(text.trim(), MAX_NOTE_RESULTS) : [];
    runInAction(() => (this.found = { text, items }));
  }
}
