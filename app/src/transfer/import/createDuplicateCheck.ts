import type { MediaItem } from '../../domain/media';
import { chunksOf } from '../../formats/chunksOf';
import type { ByteSource } from '../../ports/bytes';
import type { Ports } from '../../ports/Ports';
import { sha256Of } from '../sha256Of';

/** Tells whether a project holds these very bytes. Only files of equal size are ever hashed. */
export function createDuplicateCheck(
  { files, cryptography }: Pick<Ports, 'files' | 'cryptography'>,
  findBySize: (sizeBytes: number) => Promise<MediaItem[]>,
  signal: AbortSignal,
): (source: ByteSource) => Promise<boolean> {
  const storedHashes = new Map<string, string | null>();

  const hashOf = (source: ByteSource) => sha256Of(cryptography, chunksOf(source, signal));

  async function hashAt(path: string) {
    // An item that has lost its file is no reason to turn a copy away.
    if ((await files.size(path)) === null) return null;
    const source = await files.open(path);
    return hashOf(source).finally(() => source.close());
  }

  return async (source) => {
    const alike = await findBySize(source.size);
    if (alike.length === 0) return false;
    const hash = await hashOf(source);
    for (const { id, filePath } of alike) {
      if (!storedHashes.has(id)) storedHashes.set(id, await hashAt(filePath));
      if (storedHashes.get(id) === hash) return true;
    }
    return false;
  };
}
