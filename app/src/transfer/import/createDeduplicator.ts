import type { MediaItem } from '../../domain/media';
import { chunksOf } from '../../formats/chunksOf';
import type { ByteSource } from '../../ports/bytes';
import type { PickedFile } from '../../ports/Pickers';
import type { Ports } from '../../ports/Ports';
import { sha256Of } from '../sha256Of';

export interface Holdings {
  ports: Pick<Ports, 'files' | 'cryptography' | 'now'>;
  /** The project's items of a size. */
  findBySize: (sizeBytes: number) => Promise<MediaItem[]>;
}

/** Adds a file unless its bytes are in the project or on their way there. Only equal sizes are hashed. */
export function createDeduplicator(
  { ports, findBySize }: Holdings,
  picked: PickedFile[],
  signal: AbortSignal,
) {
  const pickedOfSize = new Map<number, number>();
  for (const { size } of picked) pickedOfSize.set(size, (pickedOfSize.get(size) ?? 0) + 1);
  const storedHashes = new Map<string, Promise<string | null>>();
  const arrivals = new Map<string, Promise<MediaItem>>();

  const hashOf = (source: ByteSource) =>
    sha256Of(ports.cryptography, chunksOf(source, signal)).finally(() => source.close());

  async function anyHas(items: MediaItem[], hash: string) {
    for (const { id, filePath } of items) {
      // An item that has lost its file is no reason to turn a copy away.
      if (!storedHashes.has(id))
        storedHashes.set(
          id,
          ports.files.open(filePath).then(hashOf, () => null),
        );
      if ((await storedHashes.get(id)) === hash) return true;
    }
    return false;
  }

  return async (file: PickedFile, add: () => Promise<MediaItem>): Promise<'added' | 'duplicates'> => {
    const alike = await findBySize(file.size);
    if (alike.length === 0 && pickedOfSize.get(file.size) === 1) return add().then(() => 'added');

    const hash = await hashOf(await file.open());
    if (await anyHas(alike, hash)) return 'duplicates';
    // If its twin is refused, so is this one, for the same reason.
    const twin = arrivals.get(hash);
    if (twin) return twin.then(() => 'duplicates');
    const arrival = add();
    arrivals.set(hash, arrival);
    storedHashes.set((await arrival).id, Promise.resolve(hash));
    return 'added';
  };
}
