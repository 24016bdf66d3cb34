import type { PlacedMonth } from '../../../stores/browsing/Sequence';

export const HEADER_HEIGHT = 44;
export const GAP = 2;
const MIN_COLUMNS = 3;
const WIDE_FROM = 900;

interface Block {
  month: PlacedMonth;
  top: number;
  bottom: number;
}

export interface TileRow {
  top: number;
  /** The index of its first item. */
  first: number;
  count: number;
}

export function tilingOf(width: number) {
  const columns = Math.max(MIN_COLUMNS, Math.floor(width / (width < WIDE_FROM ? 125 : 180)));
  const pitch = (width + GAP) / columns;
  return { columns, pitch, tile: pitch - GAP };
}

/** Where everything in the grid lies. Sizes are fixed, so the months' counts are all that it takes. */
export function gridLayout(months: readonly PlacedMonth[], width: number) {
  const { columns, pitch, tile } = tilingOf(width);
  let height = 0;
  const blocks = months.map((month): Block => {
    const top = height;
    height += HEADER_HEIGHT + Math.ceil(month.count / columns) * pitch;
    return { month, top, bottom: height };
  });

  const blocksBetween = (from: number, to: number) =>
    blocks.filter(({ top, bottom }) => bottom > from && top < to);

  function rowsOf({ month, top, bottom }: Block, from: number, to: number): TileRow[] {
    const tilesTop = top + HEADER_HEIGHT;
    const rows = [];
    for (let row = Math.max(0, Math.floor((from - tilesTop) / pitch)); row * columns < month.count; row++) {
      const rowTop = tilesTop + row * pitch;
      if (rowTop >= Math.min(to, bottom)) break;
      rows.push({
        top: rowTop,
        first: month.first + row * columns,
        count: Math.min(columns, month.count - row * columns),
      });
    }
    return rows;
  }

  return {
    tile,
    height,
    blocksBetween,
    rowsBetween: (from: number, to: number) =>
      blocksBetween(from, to).flatMap((block) => rowsOf(block, from, to)),
    // A browser rounds its scroll position, so a jump to a month may fall just short of it.
    monthAt: (y: number) => (blocks.find(({ bottom }) => bottom > y + 1) ?? blocks.at(-1))?.month,
    topOf: ({ start }: PlacedMonth) => blocks.find(({ month }) => month.start === start)?.top ?? 0,
  };
}
