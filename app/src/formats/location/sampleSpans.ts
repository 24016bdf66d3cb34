import { UnreadableMediaError } from '../../domain/errors';
import type { Content } from '../content';
import type { Span } from './blanks';
import { boxesIn, fieldsOf, findBox, type Box } from './boxes';

/** Where a track's samples lie: one span for each chunk of them. */
export async function sampleSpans(file: Content, track: Box): Promise<Span[]> {
  const sampleTable = await findBox(file, track, 'mdia', 'minf', 'stbl');
  const tables = sampleTable ? await boxesIn(file, sampleTable) : [];
  const table = (type: string) => {
    const box = tables.find((box) => box.type === type);
    if (!box) throw new UnreadableMediaError();
    return fieldsOf(file, box);
  };

  const runs = await table('stsc');
  const samplesFromChunk = new Map<number, number>();
  for (let left = runs.number(4); left > 0; left--) {
    samplesFromChunk.set(runs.number(4), runs.number(4));
    runs.skip(4);
  }

  const sizes = await table('stsz');
  const fixedSize = sizes.number(4);
  sizes.skip(4);

  const isLong = tables.some(({ type }) => type === 'co64');
  const offsets = await table(isLong ? 'co64' : 'stco');
  const chunkCount = offsets.number(4);
  const spans = [];
  for (let chunk = 1, samples = 0; chunk <= chunkCount; chunk++) {
    samples = samplesFromChunk.get(chunk) ?? samples;
    const start = offsets.number(isLong ? 8 : 4);
    let end = start + samples * fixedSize;
    if (fixedSize === 0) for (let sample = 0; sample < samples; sample++) end += sizes.number(4);
    spans.push({ start, end });
  }
  return spans;
}
