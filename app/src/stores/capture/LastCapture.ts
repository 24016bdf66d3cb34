import { makeAutoObservable, observableRef, reaction, runInAction } from 'mobx';
import type { MediaItem } from '../../domain/media';
import type { Core } from '../createStores';
import type { Viewfinder } from './Viewfinder';

const THUMBNAIL_MS = 1000;

/** What the button beside the shutter shows and opens. */
export class LastCapture {
  /** The newest save, for its first second. */
  justSaved: MediaItem | null = null;
  private visitShots: string[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private app: Core,
    private viewfinder: Viewfinder,
    private aim: { project: { id: string } | undefined; coverId: string | undefined },
  ) {
    makeAutoObservable<this, 'app' | 'aim' | 'visitShots'>(this, {
      app: false,
      aim: false,
      justSaved: observableRef,
      visitShots: observableRef,
    });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    const changes = this.app.library.items.changed$.subscribe(() => this.refresh());
    const stopFollowing = reaction(
      () => this.viewfinder.visible && this.aim.project?.id,
      () => this.refresh(),
    );
    return () => {
      changes.unsubscribe();
      stopFollowing();
      clearTimeout(this.timer);
    };
  }

  /** A locked project has no cover, so nothing from before this visit is offered. */
  get mediaId(): string | undefined {
    return this.visitShots[0] ?? this.aim.coverId;
  }

  get thumbnail(): MediaItem | null {
    const { app, justSaved, visitShots } = this;
    return justSaved && app.presence.phase === 'active' && visitShots.includes(justSaved.id)
      ? justSaved
      : null;
  }

  show(item: MediaItem) {
    this.justSaved = item;
    this.refresh();
    clearTimeout(this.timer);
    this.timer = setTimeout(() => runInAction(() => (this.justSaved = null)), THUMBNAIL_MS);
  }

  private refresh() {
    const { project } = this.aim;
    this.visitShots = project && this.viewfinder.visible ? this.app.library.locks.visitShots(project.id) : [];
  }
}
