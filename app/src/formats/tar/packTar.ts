import { createTarPacker } from 'modern-tar';
import type { Pieces } from '../inBlocks';

export interface TarFile {
  name: string;
  size: number;
  /** ISO. */
  modifiedAt: string;
  content: Pieces;
}

/** The bytes of a POSIX tar. It takes the next file only as fast as the caller takes these. */
export async function* packTar(
  files: Iterable<TarFile> | AsyncIterable<TarFile>,
): AsyncGenerator<Uint8Array, void> {
  const { readable, controller } = createTarPacker();

  async function feed() {
    for await (const { name, size, modifiedAt, content } of files) {
      // tar has no time before 1970, and only a pax record says that a name is UTF-8.
      const mtime = new Date(Math.max(0, Date.parse(modifiedAt)));
      const pax = /^[ -~]*$/.test(name) ? undefined : { path: name };
      const body = controller.add({ name, size, mtime, pax }).getWriter();
      for await (const piece of content) await body.write(piece);
      await body.close();
    }
    controller.finalize();
  }

  const reader = readable.getReader();
  const feeding = feed().catch((failure: unknown) => controller.error(failure));
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } finally {
    await Promise.allSettled([reader.cancel(), feeding]);
  }
}
