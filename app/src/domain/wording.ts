import type { Month } from './months';

/** Decimal, as both phone systems count. */
export const MEGABYTE = 1_000_000;

/** "1 item", "1,200 items". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

/** "0:05", "1:02:03". */
export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);
  const pad = (part: number) => String(part).padStart(2, '0');
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(whole % 60)}`;
}

export function formatMegabytes(bytes: number): string {
  // Anything stored shows as more than nothing.
  const megabytes = bytes === 0 ? 0 : Math.max(0.1, bytes / MEGABYTE);
  return `${megabytes.toLocaleString(undefined, { maximumFractionDigits: megabytes < 100 ? 1 : 0 })} MB`;
}

/** A formatter is slow to make and keeps its time zone, so one is kept until the zone changes. */
function timeFormat(options: Intl.DateTimeFormatOptions): (time: string) => string {
  let kept: { offset: number; format: Intl.DateTimeFormat } | undefined;
  return (time) => {
    const offset = new Date().getTimezoneOffset();
    if (kept?.offset !== offset) kept = { offset, format: new Intl.DateTimeFormat(undefined, options) };
    return kept.format.format(new Date(time));
  };
}

const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const formatDate = timeFormat(DATE);
export const formatTime = timeFormat(TIME);
export const formatDateTime = timeFormat({ ...DATE, ...TIME });

const monthName = timeFormat({ month: 'long', year: 'numeric' });

/** "March 2025". */
export const formatMonth = ({ start }: Month) => monthName(start);
