import { action, compareStructural, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Observable } from 'rxjs';
import { clamp } from '../../domain/geometry';
import type { MediaItem } from '../../domain/media';
import { coalesce } from '../coalesce';
import type { Sequence } from './Sequence';

interface Source {
  load: () => Sequence | Promise<Sequence>;
  changed$: Observable<void>;
}

/** Keeps loaded only the items within `reach` of one place in a sequence, and keeps them current. */
export class ItemWindow {
  sequence: Sequence | null = null;
  index = 0;
  failure: unknown = null;
  private items = observable.map<number, MediaItem>([], { deep: false });
  private stale = true;
  private sync = coalesce(
    () => this.load(),
    action((failure: unknown) => (this.failure = failure)),
  );

  /** With `followedId`, the place is an item, and moves with it when the order changes. */
  constructor(
    private source: Source,
    private reach: number,
    private followedId?: string,
  ) {
    makeObservable(this, {
      sequence: observableRef,
      index: observable,
      failure: observableRef,
      moveTo: action,
    });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    const changes = this.source.changed$.subscribe(() => this.refresh());
    this.refresh();
    return () => changes.unsubscribe();
  }

  get count(): number {
    return this.sequence?.count ?? 0;
  }

  get current(): MediaItem | undefined {
    return this.at(this.index);
  }

  at(index: number): MediaItem | undefined {
    return this.items.get(index);
  }

  /** Like `at`, but also beyond reach. */
  async fetch(index: number): Promise<MediaItem | null | undefined> {
    return this.at(index) ?? (await this.sequence?.slice(index, index + 1))?.[0];
  }

  moveTo(index: number, reach = this.reach) {
    // Following an item means never standing on a place that has not loaded.
    if (this.followedId && !this.at(index)) return;
    this.index = index;
    this.reach = reach;
    this.followedId &&= this.current?.id;
    this.sync();
  }

  follow(id: string) {
    const [index] = [...this.items].find(([, item]) => item.id === id) ?? [];
    this.followedId = id;
    if (index === undefined) this.refresh();
    else this.moveTo(index);
  }

  refresh() {
    this.stale = true;
    this.sync();
  }

  private load(): Promise<void> {
    return this.stale || !this.sequence ? this.reload() : this.extend(this.sequence);
  }

  /** Swaps everything at once, so that a change never shows as a blank or as the wrong item. */
  private async reload() {
    this.stale = false;
    const { followedId } = this;
    const sequence = await this.source.load();
    const found = followedId ? await sequence.indexOf(followedId) : null;
    const index = Math.max(0, Math.min(found ?? this.index, sequence.count - 1));
    const loaded = await fetchRange(sequence, ...this.rangeAround(index, sequence));
    // Meanwhile the user may have moved on, or items may have arrived.
    const [followedAt] = loaded.find(([, { id }]) => id === this.followedId) ?? [];
    if (followedAt === undefined && (found !== null || followedId !== this.followedId)) {
      this.refresh();
      return;
    }
    runInAction(() => {
      this.sequence = sequence;
      this.failure = null;
      this.items.replace(keepingUnchanged(loaded, this.items.values()));
      this.moveTo(followedId ? (followedAt ?? index) : this.index);
    });
  }

  private async extend(sequence: Sequence) {
    const [first, end] = this.rangeAround(this.index, sequence);
    const missing = Array.from({ length: end - first }, (_, step) => first + step).filter(
      (index) => !this.items.has(index),
    );
    const loaded = await fetchRange(sequence, missing[0] ?? 0, (missing.at(-1) ?? -1) + 1);
    runInAction(() => {
      this.items.merge(loaded);
      for (const index of [...this.items.keys()])
        if (Math.abs(index - this.index) > this.reach) this.items.delete(index);
    });
  }

  private rangeAround(index: number, { count }: Sequence): [first: number, end: number] {
    return [clamp(index - this.reach, 0, count), Math.min(count, index + this.reach + 1)];
  }
}

/** An item that is as it was stays the same object, so that its view is not drawn again. */
function keepingUnchanged(loaded: [number, MediaItem][], held: Iterable<MediaItem>): [number, MediaItem][] {
  const heldById = new Map(Array.from(held, (item) => [item.id, item]));
  return loaded.map(([index, item]) => {
    const earlier = heldById.get(item.id);
    return [index, earlier && compareStructural(earlier, item) ? earlier : item];
  });
}

async function fetchRange(sequence: Sequence, first: number, end: number): Promise<[number, MediaItem][]> {
  const items = first < end ? await sequence.slice(first, end) : [];
  return items.flatMap((item, step) => (item ? [[first + step, item]] : []));
}
