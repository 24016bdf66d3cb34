import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { clamp } from '../domain/geometry';
import type { ByteSink } from '../ports/bytes';
import { joinBytes, viewOf, type Bytes } from './binary';
import { createPacer } from './createPacer';

/** Each write has a cost of its own, so headers and small files wait for company. */
const SMALLEST_WRITE = 2 ** 20;
const CHECKSUM_STEP = 2 ** 18;
const EXTENDED_TIMESTAMP = 0x5455;

/** ZIP's own time is local, in steps of two seconds, from 1980 on. The extra field holds the exact one. */
function timeFields(time: Date): Pick<ZipInputFile, 'mtime' | 'extra'> {
  const exact = Uint8Array.of(1, 0, 0, 0, 0);
  viewOf(exact).setInt32(1, time.getTime() / 1000, true);
  return {
    mtime: clamp(time.getTime(), new Date(1980, 0).getTime(), new Date(2099, 0).getTime()),
    extra: { [EXTENDED_TIMESTAMP]: exact },
  };
}

/** In steps, because phones have no JIT. fflate's own checksum is several times slower. */
async function extendChecksum(crc: number, bytes: Bytes): Promise<number> {
  const pace = createPacer();
  for (let at = 0; at < bytes.length; at += CHECKSUM_STEP) {
    crc = crc32(bytes.subarray(at, at + CHECKSUM_STEP), crc);
    await pace();
  }
  return crc;
}

/** Streams a ZIP of any size. Files are stored as they are, since photos and videos do not compress. */
export function zipWriter(sink: Pick<ByteSink, 'write'>) {
  let waiting: Uint8Array[] = [];
  let waitingSize = 0;
  const zip = new Zip((failure, bytes) => {
    if (failure) throw failure;
    waiting.push(bytes);
    waitingSize += bytes.length;
  });

  function flush() {
    const bytes = joinBytes(waiting);
    waiting = [];
    waitingSize = 0;
    return sink.write(bytes);
  }

  return {
    async add(path: string, modifiedAt: Date, chunks: AsyncIterable<Bytes> | Iterable<Bytes>) {
      const file: ZipInputFile = {
        filename: path,
        size: 0,
        crc: 0,
        compression: 0,
        ...timeFields(modifiedAt),
      };
      zip.add(file);
      for await (const chunk of chunks) {
        file.crc = await extendChecksum(file.crc, chunk);
        file.size += chunk.length;
        file.ondata?.(null, chunk, false);
        if (waitingSize >= SMALLEST_WRITE) await flush();
      }
      file.ondata?.(null, new Uint8Array(), true);
    },

    end(): Promise<void> {
      zip.end();
      return flush();
    },
  };
}
