import { UnreadableMediaError } from '../../domain/errors';
import { joinBytes, tagBytes } from '../binary';
import type { Content } from '../content';
import { EXIF_SIGNATURE, readOrientation, writeExif } from '../exif';
import type { Blank, Span } from './blanks';
import { boxesIn, fieldsOf, type Box } from './boxes';

/** An EXIF item starts with the distance to the block itself. */
const EXIF_LEAD = tagBytes(`\0\0\0\x06${EXIF_SIGNATURE}`);
const EMPTY_XMP = { head: tagBytes('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>'), fill: ' '.charCodeAt(0) };

async function itemTypes(file: Content, info: Box): Promise<Map<number, string>> {
  const countSize = (await fieldsOf(file, info)).version === 0 ? 2 : 4;
  const types = new Map<number, string>();
  for (const entry of await boxesIn(file, { ...info, body: info.body + 4 + countSize })) {
    const fields = await fieldsOf(file, entry);
    if (fields.version < 2) throw new UnreadableMediaError();
    const id = fields.number(fields.version === 2 ? 2 : 4);
    fields.skip(2);
    types.set(id, fields.tag());
  }
  return types;
}

async function itemSpans(file: Content, locations: Box, inline?: Box): Promise<Map<number, Span[]>> {
  const fields = await fieldsOf(file, locations);
  const { version } = fields;
  const sizes = fields.number(2);
  const [offsetSize, lengthSize, baseSize] = [sizes >> 12, (sizes >> 8) & 15, (sizes >> 4) & 15];
  const idSize = version < 2 ? 2 : 4;
  const items = new Map<number, Span[]>();
  for (let left = fields.number(idSize); left > 0; left--) {
    const id = fields.number(idSize);
    // Offsets count from the start of the file, or of the inline data.
    const origin = [0, inline?.body][version === 0 ? 0 : fields.number(2) & 15];
    if (origin === undefined) throw new UnreadableMediaError();
    fields.skip(2);
    const base = origin + fields.number(baseSize);
    const spans = Array.from({ length: fields.number(2) }, () => {
      fields.skip(version === 0 ? 0 : sizes & 15);
      const start = base + fields.number(offsetSize);
      const length = fields.number(lengthSize);
      if (length === 0) throw new UnreadableMediaError();
      return { start, end: start + length };
    });
    items.set(id, spans);
  }
  return items;
}

/** A HEIC file keeps EXIF and XMP as items beside its pictures (ISO/IEC 23008-12). */
export async function heicItemBlanks(file: Content, meta: Box, capturedAt: Date): Promise<Blank[]> {
  const boxes = await boxesIn(file, { ...meta, body: meta.body + 4 });
  const [info, locations, inline] = ['iinf', 'iloc', 'idat'].map((type) =>
    boxes.find((box) => box.type === type),
  );
  if (!info || !locations) throw new UnreadableMediaError();
  const types = await itemTypes(file, info);

  const blanks: Blank[] = [];
  for (const [id, [first, ...rest]] of await itemSpans(file, locations, inline)) {
    if (first && types.get(id) === 'mime') blanks.push({ ...first, ...EMPTY_XMP }, ...rest);
    if (first && types.get(id) === 'Exif') {
      const old = await file.read(first.start, first.end - first.start);
      const exif = writeExif(capturedAt, readOrientation(old.subarray(4)));
      blanks.push({ ...first, head: joinBytes([EXIF_LEAD, exif]) }, ...rest);
    }
  }
  return blanks;
}
