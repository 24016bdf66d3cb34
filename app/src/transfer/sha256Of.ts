import type { Bytes } from '../formats/binary';
import type { Cryptography } from '../ports/Cryptography';

/** `onChunk` gets each chunk while it is being hashed. */
export async function sha256Of(
  cryptography: Cryptography,
  chunks: Iterable<Bytes> | AsyncIterable<Bytes>,
  onChunk?: (chunk: Bytes) => Promise<void>,
): Promise<string> {
  const hash = cryptography.createSha256();
  for await (const chunk of chunks) await Promise.all([hash.update(chunk), onChunk?.(chunk)]);
  return hash.digest();
}
