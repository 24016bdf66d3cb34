// tar libraries read from start to end. Restore skips what it has, and reads several files at once.
import { tagAt } from '../binary';
import type { Content } from '../content';
import { nullIfDamaged } from '../DamagedError';

export interface TarEntry extends Content {
  name: string;
}

const BLOCK = 512;
const END_SIZE = 2 * BLOCK;
const WINDOW = 64 * 1024;
const SPACE = 32;

const decoder = new TextDecoder();

/** Null unless this is a whole ustar header with the right checksum. */
function parseHeader(block: Uint8Array) {
  if (block.length < BLOCK || tagAt(block, 257, 5) !== 'ustar') return null;
  const text = (at: number, length: number) =>
    decoder.decode(block.subarray(at, at + length)).replace(/\0.*/s, '');
  const sum = block.reduce((total, byte, at) => total + (at >= 148 && at < 156 ? SPACE : byte), 0);
  if (sum !== parseInt(text(148, 8), 8)) return null;
  const name = [text(345, 155), text(0, 100)].filter(Boolean).join('/');
  return { name, size: parseInt(text(124, 12), 8), type: text(156, 1) };
}

/** The records that say what the next header has no room for, each "<length> <key>=<value>\n". */
function parsePax(bytes: Uint8Array | null): { name?: string; size?: string } {
  const records = bytes ? decoder.decode(bytes) : '';
  const value = (key: string) => new RegExp(`(?:^|\n)\\d+ ${key}=([^\n]*)`).exec(records)?.[1];
  return { name: value('path'), size: value('size') };
}

/** The files that lie whole in a tar, without reading them. After damage it goes on at the next header. */
export async function* tarEntries(source: Content, signal?: AbortSignal): AsyncGenerator<TarEntry, void> {
  let window: { start: number; bytes: Uint8Array | null } = { start: -1, bytes: null };
  let pax = parsePax(null);
  for (let at = 0; at < source.size;) {
    const start = at - (at % WINDOW);
    if (start !== window.start) {
      signal?.throwIfAborted();
      window = { start, bytes: await source.read(start, WINDOW).catch(nullIfDamaged) };
    }
    const header = window.bytes && parseHeader(window.bytes.subarray(at - start, at - start + BLOCK));
    if (!header && at === 0) return;
    const content = (at += BLOCK);
    const { name = header?.name ?? '' } = pax;
    const size = Number(pax.size ?? header?.size);
    pax = {};
    if (!header || !Number.isSafeInteger(size) || size < 0 || content + size > source.size) continue;

    at += Math.ceil(size / BLOCK) * BLOCK;
    const read = (offset: number, length: number) =>
      source.read(content + offset, Math.min(length, size - offset));
    if (header.type === 'x') pax = parsePax(await read(0, WINDOW).catch(nullIfDamaged));
    else if (header.type === '0') yield { name, size, read };
  }
}

/** A tar ends with two blocks of zeros, so one without them was cut off. */
export async function hasTarEnd(source: Content): Promise<boolean> {
  if (source.size < END_SIZE || source.size % BLOCK !== 0) return false;
  const end = await source.read(source.size - END_SIZE, END_SIZE).catch(nullIfDamaged);
  return end?.every((byte) => byte === 0) ?? false;
}
