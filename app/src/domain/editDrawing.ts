import type { Drawing, Layer, MeasureText, PictureLayer } from './drawing';
import { frameOf, MARK_COLORS, rectBetween, type Edit, type Frame, type Mark } from './edit';
import { clamp, type Point, type Size } from './geometry';

type Original = Size & { filePath: string };

// As fractions of the picture's short side, so that marks look the same at any size.
const STROKE = 1 / 90;
const TEXT_SIZE = 1 / 18;

const HALO = 'rgba(0, 0, 0, 0.35)';
const NEEDS_DARK_TEXT: string[] = [MARK_COLORS.Yellow, MARK_COLORS.White];

function pictureLayer({ filePath, width, height }: Original, { toPixels }: Frame): PictureLayer {
  const origin = toPixels({ x: 0, y: 0 });
  const axis = (end: Point, length: number) =>
    [(toPixels(end).x - origin.x) / length, (toPixels(end).y - origin.y) / length] as const;
  const transform = [
    ...axis({ x: 1, y: 0 }, width),
    ...axis({ x: 0, y: 1 }, height),
    origin.x,
    origin.y,
  ] as const;
  return { kind: 'picture', path: filePath, width, height, transform };
}

function arrowPath(from: Point, to: Point, stroke: number): string {
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const barbLength = Math.min(stroke * 6, Math.hypot(to.x - from.x, to.y - from.y) / 2);
  const barb = (angle: number) =>
    `${to.x - barbLength * Math.cos(angle)} ${to.y - barbLength * Math.sin(angle)}`;
  return `M${from.x} ${from.y}L${to.x} ${to.y}M${barb(heading - 0.5)}L${to.x} ${to.y}L${barb(heading + 0.5)}`;
}

function ovalPath(from: Point, to: Point): string {
  const { x, y, width, height } = rectBetween(from, to);
  const half = `a${width / 2} ${height / 2} 0 1 0`;
  return `M${x} ${y + height / 2}${half} ${width} 0${half} ${-width} 0Z`;
}

function labelLayers(
  { at, text, color }: Extract<Mark, { kind: 'text' }>,
  frame: Frame,
  measure: MeasureText,
): Layer[] {
  const middle = frame.toPixels(at);
  // A label that was cropped away must not be pushed back into view.
  if (middle.x < -1 || middle.y < -1 || middle.x > frame.width + 1 || middle.y > frame.height + 1) return [];

  const ems = measure({ text, size: 100, bold: true }) / 100;
  const size = Math.min(Math.min(frame.width, frame.height) * TEXT_SIZE, frame.width / (ems + 2));
  const width = ems * size;
  const x = clamp(middle.x - width / 2, size, frame.width - width - size);
  const y = clamp(middle.y, size, frame.height - size);
  const ink = NEEDS_DARK_TEXT.includes(color) ? '#111113' : '#FFFFFF';
  return [
    { kind: 'path', d: `M${x} ${y}h${width}`, color, strokeWidth: size * 1.6 },
    { kind: 'text', text, x, y: y + size * 0.35, size, bold: true, color: ink },
  ];
}

function markLayers(mark: Mark, frame: Frame, measure: MeasureText): Layer[] {
  if (mark.kind === 'text') return labelLayers(mark, frame, measure);
  const stroke = Math.min(frame.width, frame.height) * STROKE;
  const d = (mark.kind === 'arrow' ? arrowPath : ovalPath)(
    frame.toPixels(mark.from),
    frame.toPixels(mark.to),
    stroke,
  );
  return [
    { kind: 'path', d, color: HALO, strokeWidth: stroke * 1.5 },
    { kind: 'path', d, color: mark.color, strokeWidth: stroke },
  ];
}

/** The edited picture. The editor shows this very drawing, and saving paints it. */
export function editDrawing(original: Original, edit: Edit, measure: MeasureText): Drawing {
  const frame = frameOf(original, edit);
  const marks = edit.marks.flatMap((mark) => markLayers(mark, frame, measure));
  return { width: frame.width, height: frame.height, layers: [pictureLayer(original, frame), ...marks] };
}
