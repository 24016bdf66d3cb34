import type { Drawing, Layer, MeasureText } from './drawing';
import { fitInside } from './geometry';
import { shownFile, type MediaItem } from './media';
import { formatDateTime } from './wording';

const BOX = { width: 2000, height: 1500 };
const MIN_COLUMN = 600;
const MARGIN = 32;
const CAPTION = 190;

export interface Pair {
  before: MediaItem;
  after: MediaItem;
}

export function pairOf(one: MediaItem, other: MediaItem): Pair {
  return one.filedAt <= other.filedAt ? { before: one, after: other } : { before: other, after: one };
}

/** Both photos whole and side by side, each over its label and date. */
export function pairDrawing({ before, after }: Pair, measure: MeasureText): Drawing {
  const sides = [
    { label: 'Before', item: before, size: fitInside(shownFile(before), BOX) },
    { label: 'After', item: after, size: fitInside(shownFile(after), BOX) },
  ];
  const foot = MARGIN + Math.max(...sides.map(({ size }) => size.height));
  const layers: Layer[] = [];
  let x = MARGIN;
  for (const { label, item, size } of sides) {
    const column = Math.max(size.width, MIN_COLUMN);
    const date = { text: formatDateTime(item.filedAt), size: 52, bold: false };
    const dateSize = date.size * Math.min(1, column / measure(date));
    layers.push(
      {
        kind: 'picture',
        path: shownFile(item).filePath,
        ...size,
        transform: [1, 0, 0, 1, x, foot - size.height],
      },
      { kind: 'text', text: label, x, y: foot + 84, size: 68, bold: true, color: '#111113' },
      { kind: 'text', ...date, x, y: foot + 152, size: dateSize, color: '#5F5F66' },
    );
    x += column + MARGIN;
  }
  return { width: x, height: foot + CAPTION, layers };
}
