import type { ExportOptions } from '../../../domain/exportOptions';
import { shownFile, type MediaItem } from '../../../domain/media';
import { formatMoney } from '../../../domain/money';
import { formatDate, formatDateTime, formatDuration } from '../../../domain/wording';
import { createPacer } from '../../../formats/createPacer';
import type { Outgoing } from '../ExportJob';
import { heightOf, STYLE, type Pages } from './Pages';

/** Two to a page are wider than they are tall, which leaves room for their captions beside them. */
const GRIDS = {
  1: { rows: 1, columns: 1, captionBeside: false },
  2: { rows: 2, columns: 1, captionBeside: true },
  4: { rows: 2, columns: 2, captionBeside: false },
};
const GAP = 18;
const CAPTION_GAP = 6;
const SIDE_CAPTION_WIDTH = 164;
/** A long note takes room from its picture, down to this share of the row. Then it takes more of the page. */
const SMALLEST_PICTURE = 0.5;

function captionOf(pages: Pages, item: MediaItem, number: number, width: number) {
  const isRedated = item.filedAt !== item.capturedAt;
  const time = isRedated ? formatDate(item.filedAt) : formatDateTime(item.capturedAt);
  const remarks = [
    ...(item.kind === 'video' ? [`Video, ${formatDuration(item.durationSec ?? 0)}`] : []),
    ...(isRedated ? [`Captured ${formatDateTime(item.capturedAt)}`] : []),
  ];
  return [
    ...pages.typeset(`${number} · ${time}`, STYLE.strong, width),
    ...pages.typeset(remarks.join('\n'), STYLE.small, width),
    ...pages.typeset(item.amount ? formatMoney(item.amount) : '', STYLE.strong, width),
    ...pages.typeset(item.note, STYLE.body, width),
  ];
}

export async function layOutItems(
  pages: Pages,
  outgoing: readonly Outgoing[],
  photosPerPage: ExportOptions['photosPerPage'],
) {
  const { rows, columns, captionBeside } = GRIDS[photosPerPage];
  const { body } = pages;
  const share = (length: number, parts: number) => (length - GAP * (parts - 1)) / parts;
  const cellWidth = share(body.width, columns);
  const captionWidth = captionBeside ? SIDE_CAPTION_WIDTH : cellWidth;
  const frameWidth = captionBeside ? cellWidth - GAP - captionWidth : cellWidth;
  const fullHeight = (item: MediaItem) => (frameWidth * shownFile(item).height) / shownFile(item).width;
  const smallest = share(body.height, rows) * SMALLEST_PICTURE;
  const rowsLeft = () =>
    rows - (pages.all.at(-1) ?? []).filter(({ kind }) => kind === 'item').length / columns;
  const pace = createPacer();

  for (let first = 0; first < outgoing.length; first += columns) {
    const cells = outgoing.slice(first, first + columns).map((entry, column) => ({
      entry,
      x: body.x + column * (cellWidth + GAP),
      caption: captionOf(pages, entry.item, first + column + 1, captionWidth),
    }));
    const captionHeight = Math.max(...cells.map(({ caption }) => heightOf(caption)));
    const below = captionBeside ? 0 : CAPTION_GAP + captionHeight;
    const needed = Math.max(smallest + below, captionHeight);
    if (rowsLeft() <= 0) pages.turn();
    // A caption runs on to the next page only where turning first would not help, or would leave this one bare.
    const mayRunOn = needed > body.height || rowsLeft() === rows;
    pages.need(mayRunOn ? Math.min(needed, smallest + 4 * GAP) : needed);

    const top = pages.y;
    const tallest = Math.max(...cells.map(({ entry }) => fullHeight(entry.item)));
    const height = Math.max(smallest, Math.min(tallest, share(pages.room, rowsLeft()) - below));
    const captionTop = captionBeside ? top : top + height + CAPTION_GAP;
    let bottom = top + height;
    const runningOn = cells.map(({ entry, x, caption }) => {
      const column = { x: x + cellWidth - captionWidth, width: captionWidth };
      pages.add({ kind: 'item', ...entry, frame: { x, y: top, width: frameWidth, height } });
      pages.y = captionTop;
      const rest = pages.writeWhatFits(caption, column);
      bottom = Math.max(bottom, pages.y);
      return rest;
    });
    pages.y = bottom + GAP;

    runningOn.forEach((lines, column) => {
      if (lines.length === 0) return;
      pages.write(
        [...pages.typeset(`${first + column + 1} · continued`, STYLE.strong, body.width), ...lines],
        {
          x: body.x,
          width: captionWidth,
        },
      );
      pages.y += GAP;
    });
    await pace();
  }
}
