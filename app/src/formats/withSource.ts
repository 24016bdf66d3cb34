import type { ByteSource } from '../ports/bytes';
import type { Files } from '../ports/Files';

/** Keeps the file open for the length of one task. */
export async function withSource<T>(
  files: Pick<Files, 'open'>,
  path: string,
  task: (source: ByteSource) => Promise<T>,
): Promise<T> {
  const source = await files.open(path);
  try {
    return await task(source);
  } finally {
    source.close();
  }
}
