import type { ByteSink } from '../ports/bytes';

export type Output = Pick<ByteSink, 'write'>;

/**
 * Closes the sink when `fill` is done, and removes the file if it fails. Each write goes on while
 * the next is being prepared, so `fill` must not reuse its bytes.
 */
export async function fillSink(sink: ByteSink, fill: (output: Output) => Promise<void>): Promise<void> {
  let writing = Promise.resolve();
  let settled = writing;
  try {
    await fill({
      async write(bytes) {
        await writing;
        writing = sink.write(bytes);
        settled = writing.catch(() => undefined);
      },
    });
    await writing;
    await sink.close();
  } catch (failure) {
    await settled;
    // The first failure is the one that names the cause.
    await sink.abort().catch(() => undefined);
    throw failure;
  }
}
