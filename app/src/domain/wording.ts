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

/** "March 2025". */
export function formatMonth({ start }: Month): string {
  return new Date(start).toLocaleDateString(undefined, { month: 'long', year: 'numeric' });
}

const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;

export function formatDate(time: string): string {
  return new Date(time).toLocaleDateString(undefined, DATE);
}

export function formatDateTime(time: string): string {
  return new Date(time).toLocaleString(undefined, { ...DATE, hour: 'numeric', minute: '2-digit' });
}
