import { UnreadableMediaError } from '../../domain/errors';
import { tagBytes, viewOf } from '../binary';
import type { Content } from '../content';
import type { Blank } from './blanks';
import { boxesIn, fieldsOf, findBox, type Box } from './boxes';
import { heicItemBlanks } from './heicItemBlanks';
import { sampleSpans } from './sampleSpans';

/** What a player needs. Makers keep locations in boxes of their own, so all others are blanked. */
const NEEDED: Partial<Record<string, string[]>> = {
  movie: ['ftyp', 'moov', 'mdat', 'wide', 'styp', 'sidx', 'ssix', 'moof', 'mfra'],
  heic: ['ftyp', 'meta', 'moov', 'mdat'],
  moov: ['mvhd', 'iods', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'tref', 'trgr', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'elng', 'minf'],
};
/** Picture, sound and timecode. Action cameras and drones log their route in data and subtitle tracks. */
const PLAYED_TRACKS = ['vide', 'auxv', 'pict', 'soun', 'tmcd'];
/** A compressed header, and a dashboard camera's index of the positions that it put among the frames. */
const OPAQUE = ['cmov', 'gps '];
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

function asFreeSpace({ start, end }: Box): Blank {
  const head = tagBytes('\0\0\0\0free');
  viewOf(head).setUint32(0, end - start);
  return { start, end, head };
}

async function isPlayed(file: Content, track: Box): Promise<boolean> {
  const handler = await findBox(file, track, 'mdia', 'hdlr');
  if (!handler) throw new UnreadableMediaError();
  const fields = await fieldsOf(file, handler);
  fields.skip(4);
  return PLAYED_TRACKS.includes(fields.tag());
}

/** An iPhone keeps the true time among the tags that are blanked, so it goes into the movie's header. */
async function creationTime(file: Content, header: Box, time: Date): Promise<Blank> {
  const seconds = new Uint8Array(8);
  viewOf(seconds).setBigUint64(0, BigInt(Math.floor(time.getTime() / 1000) + SECONDS_FROM_1904_TO_1970));
  const head = seconds.subarray((await fieldsOf(file, header)).version === 1 ? 0 : 4);
  return { start: header.body + 4, end: header.body + 4 + head.length, head };
}

/** Every part of an MP4, MOV or HEIC file that can hold a location. */
export function boxBlanks(file: Content, kind: 'movie' | 'heic', capturedAt: Date): Promise<Blank[]> {
  async function blanksOf(box: Box, parent: Box): Promise<Blank[]> {
    if (OPAQUE.includes(box.type)) throw new UnreadableMediaError();
    if (!NEEDED[parent.type]?.includes(box.type)) return [asFreeSpace(box)];
    if (box.type === 'mvhd') return [await creationTime(file, box, capturedAt)];
    if (box.type === 'meta') return heicItemBlanks(file, box, capturedAt);
    if (box.type === 'trak' && !(await isPlayed(file, box))) {
      // In a fragmented movie, the track's tables do not say where its samples are.
      if (await findBox(file, parent, 'mvex')) throw new UnreadableMediaError();
      return [asFreeSpace(box), ...(await sampleSpans(file, box))];
    }
    return box.type in NEEDED ? blanksInside(box) : [];
  }

  async function blanksInside(parent: Box, required?: string): Promise<Blank[]> {
    const boxes = await boxesIn(file, parent);
    if (required && !boxes.some(({ type }) => type === required)) throw new UnreadableMediaError();
    const blanks = [];
    for (const box of boxes) blanks.push(await blanksOf(box, parent));
    return blanks.flat();
  }

  return blanksInside({ type: kind, start: 0, body: 0, end: file.size }, kind === 'heic' ? 'meta' : 'moov');
}
