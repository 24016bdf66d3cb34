import { rectPath, resizedPhoto, type Drawing, type Layer, type PathLayer } from '../../domain/drawing';
import type { Rect, Size } from '../../domain/geometry';
import { shownFile, type MediaItem } from '../../domain/media';
import { formatDateTime } from '../../domain/wording';
import type { ExportJob } from './ExportJob';

/** The stamp's text size, as a share of the photo's short side. */
const STAMP_SIZE = 1 / 32;
const STAMP_LEADING = 1.3;

export function filledRect(rect: Rect, color: string): PathLayer {
  return { kind: 'path', d: rectPath(rect), color, strokeWidth: null };
}

function stampLayers(job: ExportJob, item: MediaItem, photo: Size): Layer[] {
  const lines = [
    { text: job.project.name, bold: true },
    { text: formatDateTime(item.capturedAt), bold: false },
  ];
  const ems = Math.max(...lines.map((line) => job.ports.images.measureText({ ...line, size: 100 }) / 100));
  const size = Math.min(Math.min(photo.width, photo.height) * STAMP_SIZE, photo.width / (ems + 2));
  const height = (lines.length * STAMP_LEADING + 1) * size;
  const top = photo.height - height;
  return [
    filledRect({ x: 0, y: top, width: (ems + 2) * size, height }, 'rgba(0, 0, 0, 0.65)'),
    ...lines.map((line, index): Layer => {
      const y = top + (1.5 + index * STAMP_LEADING) * size;
      return { kind: 'text', ...line, size, x: size, y, color: '#FFFFFF' };
    }),
  ];
}

/** The photo as it is shown, at this size, with the stamp if the job asks for one. */
export function photoDrawing(job: ExportJob, item: MediaItem, size: Size): Drawing {
  const drawing = resizedPhoto(shownFile(item).filePath, size);
  return job.stamp ? { ...drawing, layers: [...drawing.layers, ...stampLayers(job, item, size)] } : drawing;
}
