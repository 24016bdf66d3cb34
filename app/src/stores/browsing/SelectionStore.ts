import { makeAutoObservable, observableRef } from 'mobx';
import type { MediaItem, Selection } from '../../domain/media';
import { monthOf, type MonthSummary } from '../../domain/months';
import type { Items } from '../../library/Library';

/** What is ticked in one project's grid. It holds ids, never rows. */
export class SelectionStore {
  active = false;
  /** Each id, with the start of its month. */
  private ticked: ReadonlyMap<string, string> = new Map();

  constructor(
    private items: Items,
    private projectId: string,
  ) {
    makeAutoObservable<this, 'items' | 'ticked'>(
      this,
      { items: false, ticked: observableRef },
      { autoBind: true },
    );
  }

  get count(): number {
    return this.ticked.size;
  }

  private get countByMonth(): Map<string, number> {
    const counts = new Map<string, number>();
    for (const start of this.ticked.values()) counts.set(start, (counts.get(start) ?? 0) + 1);
    return counts;
  }

  has(id: string): boolean {
    return this.ticked.has(id);
  }

  covers(months: readonly MonthSummary[]): boolean {
    return months.every(({ start, count }) => this.countByMonth.get(start) === count);
  }

  begin() {
    this.active = true;
  }

  end() {
    this.active = false;
    this.ticked = new Map();
  }

  toggle({ id, filedAt }: MediaItem) {
    this.tick(!this.has(id), [{ start: monthOf(filedAt).start, ids: [id] }]);
  }

  async toggleMonths(months: readonly MonthSummary[]) {
    const on = !this.covers(months);
    const groups = months.map(async (month) => ({
      start: month.start,
      ids: await this.items.ids(this.projectId, month),
    }));
    this.tick(on, await Promise.all(groups));
  }

  /** Newest first, and without any that have left the project since they were ticked. */
  async resolve(): Promise<Selection> {
    const { projectId, ticked } = this;
    const starts = [...this.countByMonth.keys()].sort().reverse();
    const months = await Promise.all(starts.map((start) => this.items.ids(projectId, monthOf(start))));
    return { projectId, ids: months.flat().filter((id) => ticked.has(id)) };
  }

  private tick(on: boolean, groups: { start: string; ids: string[] }[]) {
    const ticked = new Map(this.ticked);
    for (const { start, ids } of groups) {
      for (const id of ids) {
        if (on) ticked.set(id, start);
        else ticked.delete(id);
      }
    }
    this.active = true;
    this.ticked = ticked;
  }
}
