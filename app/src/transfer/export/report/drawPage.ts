import type { PathLayer } from '../../../domain/drawing';
import type { Point, Rect, Size } from '../../../domain/geometry';
import { shownFile } from '../../../domain/media';
import type { PdfPage } from '../../../formats/pdfWriter';
import type { ExportJob } from '../ExportJob';
import { paintJpeg } from '../paintJpeg';
import { filledRect } from '../photoDrawing';
import { BASELINE, LEADING, type Typesetter } from './createTypesetter';
import { itemPicture } from './itemPicture';
import { INK, placeLine, STYLE, type Placed, type PlacedItem, type PlacedRun } from './Pages';

const TEXT_PIXELS_PER_POINT = 4;
const TEXT_QUALITY = 0.7;

function centred({ width, height }: Size, frame: Rect): Rect {
  return { x: frame.x + (frame.width - width) / 2, y: frame.y + (frame.height - height) / 2, width, height };
}

function playMark({ x, y }: Point): PathLayer[] {
  const disc = `M${x - 22} ${y}a22 22 0 1 0 44 0a22 22 0 1 0 -44 0Z`;
  return [
    { kind: 'path', d: disc, color: 'rgba(0, 0, 0, 0.65)', strokeWidth: null },
    { kind: 'path', d: disc, color: '#FFFFFF', strokeWidth: 1.5 },
    { kind: 'path', d: `M${x - 6} ${y - 10}l17 10l-17 10Z`, color: '#FFFFFF', strokeWidth: null },
  ];
}

export async function drawPage(
  job: ExportJob,
  typeset: Typesetter,
  page: PdfPage,
  contents: readonly Placed[],
) {
  async function drawRun({ text, size, bold, color, x, y, width, embedded }: PlacedRun) {
    const layer = { kind: 'text', text, size, bold, color, x, y: y + size * BASELINE } as const;
    if (embedded) {
      page.text(layer);
      return;
    }
    const scale = TEXT_PIXELS_PER_POINT;
    const pixels = { width: Math.ceil(width * scale) + 1, height: Math.floor(size * LEADING * scale) };
    const layers = [{ ...layer, size: size * scale, x: 0, y: size * BASELINE * scale }];
    const jpeg = await paintJpeg(job, { ...pixels, layers }, TEXT_QUALITY);
    await page.picture(jpeg, { x, y, width: pixels.width / scale, height: pixels.height / scale });
    page.unseenText(layer, width);
  }

  async function drawItem({ frame, ...outgoing }: PlacedItem) {
    const { width, height } = shownFile(outgoing.item);
    const scale = Math.min(frame.width / width, frame.height / height);
    const place = centred({ width: width * scale, height: height * scale }, frame);
    const jpeg = await itemPicture(job, outgoing, place);
    page.path(filledRect(frame, INK.mat));
    if (jpeg) {
      await page.picture(jpeg, place);
      if (outgoing.item.kind === 'video') await draw(playMark(centred({ width: 0, height: 0 }, frame)));
    } else {
      const notice = typeset('Picture not available', STYLE.small, frame.width);
      await draw(notice.flatMap((line) => placeLine(line, centred(line, frame))));
    }
  }

  async function draw(parts: readonly Placed[]) {
    for (const part of parts) {
      if (part.kind === 'path') page.path(part);
      else await (part.kind === 'run' ? drawRun(part) : drawItem(part));
    }
  }

  await draw(contents);
}
