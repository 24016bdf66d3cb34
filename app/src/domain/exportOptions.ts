import { UserError } from './errors';
import type { Selection } from './media';
import { countOf, formatMegabytes, MEGABYTE } from './wording';

export const EXPORT_TYPES = { zip: 'application/zip', pdf: 'application/pdf', csv: 'text/csv' } as const;

export interface ExportOptions {
  format: keyof typeof EXPORT_TYPES;
  /** Through the share sheet, or straight to a place that the user picks. */
  delivery: 'share' | 'save';
  /** Prints the project and the time on each photo. */
  stamp: boolean;
  /** For a report. */
  photosPerPage: 1 | 2 | 4;
  /** For a ZIP. */
  withCsv: boolean;
}

/** A report is put together in memory. */
const MAX_REPORT_ITEMS = 1000;

/** Why this selection cannot be exported in this format, or null if it can. */
export function reasonAgainst(format: ExportOptions['format'], { ids }: Selection): string | null {
  if (format !== 'pdf' || ids.length <= MAX_REPORT_ITEMS) return null;
  return `A report holds up to ${countOf(MAX_REPORT_ITEMS, 'item')}. Select a month or fewer items, or export a ZIP.`;
}

/** The share sheet needs a copy of every file at once. */
const MAX_SHARED_ITEMS = 500;
const MAX_SHARED_BYTES = 8000 * MEGABYTE;
const SAVE_INSTEAD = 'Select fewer, or export a ZIP and choose where to save it.';

export function checkSharedCount(count: number) {
  if (count > MAX_SHARED_ITEMS) {
    throw new UserError(`One share holds up to ${countOf(MAX_SHARED_ITEMS, 'item')}. ${SAVE_INSTEAD}`);
  }
}

export function checkSharedBytes(bytes: number, hasRoom: boolean) {
  if (bytes > MAX_SHARED_BYTES) {
    throw new UserError(`One share holds up to ${formatMegabytes(MAX_SHARED_BYTES)}. ${SAVE_INSTEAD}`);
  }
  if (!hasRoom) {
    throw new UserError(
      `There is no room for the ${formatMegabytes(bytes)} of copies that sharing needs. ${SAVE_INSTEAD}`,
    );
  }
}
