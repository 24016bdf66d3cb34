import { formatDial } from '../../domain/exposure';
import { shownFile, type MediaItem } from '../../domain/media';
import { formatDateTime, formatDuration, formatMegabytes } from '../../domain/wording';

const RESOLUTIONS = { std: null, '1080p': '1080p', '4k': '4K' };

const line = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

/** Size, camera settings and the true capture time, a line each. */
export function itemFacts(item: MediaItem): string[] {
  const { width, height, sizeBytes } = shownFile(item);
  const { durationSec, manual } = item;
  const exposure = manual && [
    manual.iso !== null && formatDial('iso', manual.iso),
    manual.shutterSec !== null && formatDial('shutterSec', manual.shutterSec),
    manual.evBias !== 0 && formatDial('evBias', manual.evBias),
  ];
  return [
    line(
      `${width} × ${height}`,
      formatMegabytes(sizeBytes),
      durationSec !== null && formatDuration(durationSec),
      item.edited && 'Edited',
    ),
    line(RESOLUTIONS[item.resolution], item.hdr && 'HDR', ...(exposure ?? [])),
    `Shot ${formatDateTime(item.capturedAt)}`,
  ].filter(Boolean);
}
