import type { ExportOptions } from '../../../domain/exportOptions';
import { clamp } from '../../../domain/geometry';
import { shownFile, type MediaItem } from '../../../domain/media';
import { formatMoney } from '../../../domain/money';
import { formatDate, formatDateTime, formatDuration } from '../../../domain/wording';
import { createPacer } from '../../../formats/createPacer';
import type { Outgoing } from '../ExportJob';
import { heightOf, STYLE, type Pages } from './Pages';

/** Two to a page get rows that are wider than tall, which leaves room for a caption at the side. */
const GRIDS = {
  1: { rows: 1, columns: 1, captionBeside: false },
  2: { rows: 2, columns: 1, captionBeside: true },
  4: { rows: 2, columns: 2, captionBeside: false },
};
const GAP = 18;
const CAPTION_GAP = 6;
const SIDE_CAPTION_WIDTH = 164;
/** A picture gives up room to the title or to its caption, down to this share of a full row. */
const SMALLEST_PICTURE = 0.45;
/** Even a panorama's frame has room for the play mark. */
const LOWEST_FRAME = 64;

const shareOf = (length: number, parts: number) => (length - GAP * (parts - 1)) / parts;

function gridOf({ body }: Pages, photosPerPage: ExportOptions['photosPerPage']) {
  const grid = GRIDS[photosPerPage];
  const cellWidth = shareOf(body.width, grid.columns);
  const rowHeight = shareOf(body.height, grid.rows);
  const smallest = rowHeight * SMALLEST_PICTURE;
  const caption = grid.captionBeside
    ? { width: SIDE_CAPTION_WIDTH, height: rowHeight }
    : { width: cellWidth, height: rowHeight - smallest - CAPTION_GAP };
  const frameWidth = grid.captionBeside ? cellWidth - GAP - caption.width : cellWidth;
  return { ...grid, cellWidth, rowHeight, smallest, caption, frameWidth };
}

type Grid = ReturnType<typeof gridOf>;

/** A note that is too long for a caption goes under the row, across the page. */
function wordsOf(
  { typeset, body }: Pages,
  { caption: { width, height } }: Grid,
  item: MediaItem,
  number: number,
) {
  const isRedated = item.filedAt !== item.capturedAt;
  const time = isRedated ? formatDate(item.filedAt) : formatDateTime(item.capturedAt);
  const facts = [
    typeset(`${number} · ${time}`, STYLE.strong, width),
    item.kind === 'video'
      ? typeset(`Video, ${formatDuration(item.durationSec ?? 0)}`, STYLE.small, width)
      : [],
    isRedated ? typeset(`Captured ${formatDateTime(item.capturedAt)}`, STYLE.small, width) : [],
    item.amount ? typeset(formatMoney(item.amount), STYLE.strong, width) : [],
  ].flat();
  const caption = [...facts, ...typeset(item.note, STYLE.body, width)];
  if (heightOf(caption) <= height) return { caption, longNote: [] };
  const heading = typeset(`Note on ${item.kind} ${number}`, STYLE.strong, body.width);
  return { caption: facts, longNote: [...heading, ...typeset(item.note, STYLE.body, body.width)] };
}

function layOutRow(pages: Pages, grid: Grid, row: readonly Outgoing[], firstNumber: number) {
  const { cellWidth, frameWidth, captionBeside } = grid;
  const cells = row.map((outgoing, column) => ({
    outgoing,
    x: pages.body.x + column * (cellWidth + GAP),
    ...wordsOf(pages, grid, outgoing.item, firstNumber + column),
  }));
  const captionHeight = Math.max(...cells.map(({ caption }) => heightOf(caption)));
  const below = captionBeside ? 0 : CAPTION_GAP + captionHeight;
  const least = Math.max(grid.smallest + below, captionHeight);
  if (pages.itemsOnPage >= grid.rows * grid.columns) pages.turn();
  pages.need(least);

  // The row shares what is left with those still to come, unless that would be too little for it.
  const share = shareOf(pages.room, grid.rows - pages.itemsOnPage / grid.columns);
  const rowHeight = Math.min(grid.rowHeight, share >= least ? share : pages.room);
  const shapes = row.map(({ item }) => shownFile(item).height / shownFile(item).width);
  const height = clamp(frameWidth * Math.max(...shapes), LOWEST_FRAME, rowHeight - below);

  const top = pages.y;
  for (const { outgoing, x, caption } of cells) {
    pages.add({ kind: 'item', ...outgoing, frame: { x, y: top, width: frameWidth, height } });
    pages.y = captionBeside ? top : top + height + CAPTION_GAP;
    pages.write(caption, { x: x + cellWidth - grid.caption.width, width: grid.caption.width });
  }
  pages.y = top + Math.max(height + below, captionHeight) + GAP;

  for (const { longNote } of cells.filter(({ longNote }) => longNote.length > 0)) {
    // Its heading is never the last line of a page.
    pages.need(heightOf(longNote.slice(0, 3)));
    pages.write(longNote);
    pages.y += GAP;
  }
}

export async function layOutItems(
  pages: Pages,
  outgoing: readonly Outgoing[],
  photosPerPage: ExportOptions['photosPerPage'],
) {
  const grid = gridOf(pages, photosPerPage);
  const pace = createPacer();
  for (let first = 0; first < outgoing.length; first += grid.columns) {
    layOutRow(pages, grid, outgoing.slice(first, first + grid.columns), first + 1);
    await pace();
  }
}
