import { pMapIterable } from 'p-map';
import type { Work } from '../../domain/work';
import { encryptAge } from '../../formats/age/age';
import { CHUNK_SIZE, chunksOf } from '../../formats/chunksOf';
import { inBlocks, type Pieces } from '../../formats/inBlocks';
import { packTar, type TarFile } from '../../formats/tar/packTar';
import type { ByteSink } from '../../ports/bytes';
import type { Ports } from '../../ports/Ports';
import { fillSink } from '../fillSink';
import { sha256Of } from '../sha256Of';
import { CHECKSUMS_FOLDER, ITEMS_FOLDER, MANIFEST } from './format';
import { manifestOf, planParts, type PlannedFile } from './planBackup';
import { Shortfall } from './Shortfall';
import type { Snapshot } from './takeSnapshot';

const FILES_AHEAD = 8;

type Device = Pick<Ports, 'files' | 'cryptography'>;

interface Body {
  size: number;
  content: Pieces;
  /** Call it after the content has been taken. Null if the file could not be read to its end. */
  checksum: () => Promise<string | null>;
}

async function* chunksAt({ files }: Device, path: string) {
  const source = await files.open(path);
  try {
    yield* chunksOf(source);
  } finally {
    source.close();
  }
}

/** A large file is read only when its turn comes. */
function streamed(device: Device, path: string, size: number): Body {
  const hash = device.cryptography.createSha256();
  let left = size;
  async function* content() {
    try {
      for await (const chunk of chunksAt(device, path)) {
        await hash.update(chunk);
        left -= chunk.length;
        yield chunk;
      }
    } catch {
      // It was deleted meanwhile, and its header has promised this many bytes.
      for (let owed = left; owed > 0; owed -= CHUNK_SIZE) yield new Uint8Array(Math.min(owed, CHUNK_SIZE));
    }
  }
  return { size, content: content(), checksum: async () => (left > 0 ? null : hash.digest()) };
}

/** Null if the file is missing or cannot be read. */
async function prepare(device: Device, path: string): Promise<Body | null> {
  const source = await device.files.open(path).catch(() => null);
  if (!source) return null;
  try {
    if (source.size > CHUNK_SIZE) return streamed(device, path, source.size);
    const bytes = await source.read(0, source.size).catch(() => null);
    if (!bytes) return null;
    const checksum = await sha256Of(device.cryptography, [bytes]);
    return { size: bytes.length, content: [bytes], checksum: () => Promise.resolve(checksum) };
  } finally {
    source.close();
  }
}

async function* filesOf(
  device: Device,
  snapshot: Snapshot,
  shortfall: Shortfall,
): AsyncGenerator<TarFile, void> {
  const checksums: string[] = [];
  let partCount = 0;
  const partName = () => String(partCount).padStart(6, '0');

  function textFile(name: string, text: string) {
    const bytes = new TextEncoder().encode(`${text}\n`);
    return { name, size: bytes.length, modifiedAt: snapshot.takenAt, content: [bytes] };
  }

  async function endPart(name: string, value: unknown) {
    const json = textFile(name, JSON.stringify(value, null, 2));
    checksums.push(`${await sha256Of(device.cryptography, json.content)}  ${name}`);
    return [json, textFile(`${CHECKSUMS_FOLDER}${partName()}.sha256`, checksums.splice(0).join('\n'))];
  }

  const withContent = async (file: PlannedFile) => ({ ...file, found: await prepare(device, file.path) });

  yield* await endPart(MANIFEST, manifestOf(snapshot));
  for await (const part of planParts(snapshot)) {
    partCount++;
    const sizes = new Map<string, number>();
    const planned = part.flatMap(({ files }) => files);
    for await (const { name, record, found } of pMapIterable(planned, withContent, {
      concurrency: FILES_AHEAD,
    })) {
      if (!found) continue;
      yield { ...found, name, modifiedAt: record.filedAt };
      const checksum = await found.checksum();
      if (!checksum) continue;
      checksums.push(`${checksum}  ${name}`);
      sizes.set(name, found.size);
    }
    const isSaved = ({ name, sizeBytes }: PlannedFile) => !sizeBytes || sizes.get(name) === sizeBytes;
    for (const { record, files } of part) if (files.every(isSaved)) shortfall.found(record.projectId);
    yield* await endPart(
      `${ITEMS_FOLDER}${partName()}.json`,
      part.map(({ record }) => record),
    );
  }
}

/**
 * Streams a backup into the sink, which is removed if that fails. Gives a line for each project
 * with items that are not whole in it.
 */
export async function writeBackup(
  device: Device,
  { snapshot, sink, passphrase }: { snapshot: Snapshot; sink: ByteSink; passphrase: string | null },
  work: Work,
): Promise<string[]> {
  const shortfall = new Shortfall(manifestOf(snapshot));
  const tar = packTar(filesOf(device, snapshot, shortfall));
  const blocks = inBlocks(passphrase === null ? tar : encryptAge(device.cryptography, tar, passphrase));
  let written = 0;
  await fillSink(sink, async (output) => {
    for await (const { block } of blocks) {
      work.signal.throwIfAborted();
      await output.write(block);
      work.progress((written += block.length), snapshot.bytes);
    }
  });
  return shortfall.lines;
}
