import * as v from 'valibot';
import { UserError } from '../../domain/errors';
import { readingsOf } from '../../domain/passphrase';
import { decryptAge } from '../../formats/age/age';
import type { Content } from '../../formats/content';
import { nullIfDamaged } from '../../formats/DamagedError';
import { hasTarEnd, tarEntries, type TarEntry } from '../../formats/tar/readTar';
import type { Cryptography } from '../../ports/Cryptography';
import { sha256Of } from '../sha256Of';
import * as format from './format';

const MAX_TEXT_SIZE = 32 * 2 ** 20;
/** A part has three files an item at most. Two parts run together if the end of the first is damaged. */
const MAX_PART_ENTRIES = 10 * format.ITEMS_PER_PART;

export interface ListedFile extends Content {
  sha256: string;
}

export interface BackedUpItem {
  record: format.ItemRecord;
  /** Undefined where the backup has lost it. */
  files: Record<'original' | 'thumbnail' | 'edited', ListedFile | undefined>;
}

export interface Backup {
  manifest: format.Manifest;
  size: number;
  isCutOff: boolean;
  /** Part by part, the items whose records are sound. No id and no file is given twice. */
  items(signal: AbortSignal): AsyncIterable<BackedUpItem[]>;
}

async function smallFile(file?: Content) {
  return file && file.size <= MAX_TEXT_SIZE ? file.read(0, file.size).catch(nullIfDamaged) : null;
}

const textOf = (bytes: Uint8Array | null) => (bytes ? new TextDecoder().decode(bytes) : '');

function parseJson<Output>(
  schema: v.GenericSchema<unknown, Output>,
  bytes: Uint8Array | null,
): Output | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), textOf(bytes));
  return result.success ? result.output : null;
}

/** For each list of checksums, the files before it that it lists, by name. */
async function* partsOf(archive: Content, signal?: AbortSignal) {
  const entries = new Map<string, TarEntry>();
  for await (const entry of tarEntries(archive, signal)) {
    if (!entry.name.startsWith(format.CHECKSUMS_FOLDER)) {
      if (entries.size < MAX_PART_ENTRIES) entries.set(entry.name, entry);
      continue;
    }
    const listed = new Map<string, ListedFile>();
    for (const [, sha256 = '', name = ''] of textOf(await smallFile(entry)).matchAll(
      /^(\w{64}) {2}(.+)$/gm,
    )) {
      const file = entries.get(name);
      if (file) listed.set(name, { ...file, sha256 });
    }
    entries.clear();
    yield listed;
  }
}

/** The tar inside an encrypted backup, or null if the passphrase is wrong. */
export async function unlockBackup(
  cryptography: Cryptography,
  source: Content,
  typed: string,
): Promise<Content | null> {
  for (const passphrase of readingsOf(typed)) {
    const archive = await decryptAge(cryptography, source, passphrase);
    if (archive) return archive;
  }
  return null;
}

/** Reads only the start and the end of the tar. Throws the reason if nothing can be restored from it. */
export async function readBackup(cryptography: Cryptography, archive: Content): Promise<Backup> {
  async function checked(file?: ListedFile) {
    const bytes = await smallFile(file);
    return bytes && (await sha256Of(cryptography, [bytes])) === file?.sha256 ? bytes : null;
  }

  const { value: first } = await tarEntries(archive).next();
  const heading =
    first?.name === format.MANIFEST ? parseJson(format.headingSchema, await smallFile(first)) : null;
  if (!heading)
    throw new UserError("This isn't a Photo Organizer backup, or it is damaged or cut off near its start.");
  if (heading.version > format.VERSION) {
    throw new UserError('This backup is from a newer version of the app. Update the app to restore it.');
  }
  const { value: opening } = await partsOf(archive).next();
  const manifest = parseJson(format.manifestSchema, await checked(opening?.get(format.MANIFEST)));
  if (!manifest) throw new UserError("This backup's list of projects is damaged. Try another copy.");
  const projectIds = new Set(manifest.projects.map(({ id }) => id));

  async function itemsIn(part: Map<string, ListedFile>, seen: Set<string>): Promise<BackedUpItem[]> {
    function take(name = '') {
      const file = part.get(name);
      part.delete(name);
      return file;
    }
    const list = take([...part.keys()].find((name) => name.startsWith(format.ITEMS_FOLDER)));
    return (parseJson(v.array(v.unknown()), await checked(list)) ?? []).flatMap((value) => {
      const { success, output: record } = v.safeParse(format.itemSchema, value);
      if (!success || !projectIds.has(record.projectId) || seen.has(record.id)) return [];
      seen.add(record.id);
      const files = {
        original: take(record.file),
        thumbnail: take(record.thumbnail),
        edited: take(record.edited?.file),
      };
      return { record, files };
    });
  }

  return {
    manifest,
    size: archive.size,
    isCutOff: !(await hasTarEnd(archive)),
    async *items(signal) {
      const seen = new Set<string>();
      for await (const part of partsOf(archive, signal)) yield itemsIn(part, seen);
    },
  };
}

export function withoutLocked(backup: Backup): Backup {
  const projects = backup.manifest.projects.filter(({ locked }) => !locked);
  const kept = new Set(projects.map(({ id }) => id));
  return {
    ...backup,
    manifest: { ...backup.manifest, projects },
    async *items(signal) {
      for await (const items of backup.items(signal))
        yield items.filter(({ record }) => kept.has(record.projectId));
    },
  };
}
