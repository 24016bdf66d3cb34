import type { MediaItem } from '../../domain/media';
import type { MonthSummary } from '../../domain/months';
import type { Items } from '../../library/Library';

export interface PlacedMonth extends MonthSummary {
  /** The index of its first item. */
  first: number;
}

/** Items in order, reached by index without loading the rest. */
export interface Sequence {
  count: number;
  months: PlacedMonth[];
  slice(first: number, end: number): Promise<(MediaItem | null)[]>;
  indexOf(id: string): Promise<number | null>;
}

/** A whole project, newest first. */
export async function projectSequence(items: Items, projectId: string): Promise<Sequence> {
  let count = 0;
  const months = (await items.months(projectId)).map((month) => {
    const first = count;
    count += month.count;
    return { ...month, first };
  });
  return {
    count,
    months,
    async slice(first, end) {
      const pages = months
        .filter((month) => month.first < end && month.first + month.count > first)
        .map((month) => {
          const offset = Math.max(0, first - month.first);
          return items.page(projectId, month, offset, Math.min(month.count, end - month.first) - offset);
        });
      return (await Promise.all(pages)).flat();
    },
    async indexOf(id) {
      const item = await items.get(id);
      if (item?.projectId !== projectId) return null;
      const month = months.find(({ start }) => start <= item.filedAt);
      return month ? month.first + (await items.offsetInMonth(item)) : null;
    },
  };
}

export function listSequence(items: Items, ids: readonly string[]): Sequence {
  return {
    count: ids.length,
    months: [],
    slice: (first, end) => Promise.all(ids.slice(first, end).map((id) => items.get(id))),
    indexOf: (id) => Promise.resolve(ids.includes(id) ? ids.indexOf(id) : null),
  };
}
