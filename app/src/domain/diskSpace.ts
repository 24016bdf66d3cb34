import { MEGABYTE } from './wording';

export type DiskLevel = 'plenty' | 'low' | 'full';

const LOW_BYTES = 200 * MEGABYTE;
const FULL_BYTES = 50 * MEGABYTE;
/** What a clip may still write between being told to stop and stopping. */
const STOPPING_BYTES = 5 * MEGABYTE;

export const DISK_MESSAGES = {
  low: `Storage is low: less than ${LOW_BYTES / MEGABYTE} MB is free.`,
  full: `Storage is full: less than ${FULL_BYTES / MEGABYTE} MB is free. Free some space to take photos and videos.`,
};

export function diskLevel(freeBytes: number): DiskLevel {
  if (freeBytes < FULL_BYTES) return 'full';
  return freeBytes < LOW_BYTES ? 'low' : 'plenty';
}

/** How many more bytes a clip may take. */
export function roomForClip(freeBytes: number): number {
  return Math.max(0, freeBytes - FULL_BYTES - STOPPING_BYTES);
}
