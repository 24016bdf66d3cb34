import type { Files } from '../ports/Files';

export async function readAll(files: Pick<Files, 'open'>, path: string): Promise<Uint8Array<ArrayBuffer>> {
  const source = await files.open(path);
  try {
    return await source.read(0, source.size);
  } finally {
    source.close();
  }
}
