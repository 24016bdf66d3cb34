import type { MediaItem } from '../../domain/media';
import { formatMoney } from '../../domain/money';
import { formatDateTime, formatDuration } from '../../domain/wording';

/** An item's accessible name: "Video, Mar 2, 2025, 9:41 AM, 0:05". */
export function describeItem({ kind, filedAt, durationSec, amount, note }: MediaItem): string {
  return [
    kind === 'photo' ? 'Photo' : 'Video',
    formatDateTime(filedAt),
    durationSec !== null && formatDuration(durationSec),
    amount && formatMoney(amount),
    note,
  ]
    .filter(Boolean)
    .join(', ');
}
