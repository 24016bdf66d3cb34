import { DiskFullError } from '../../../domain/errors';
import { handleAt, locate, needingSpace } from '../files/opfs';
import { blankCanvas } from '../images/canvas';

interface ParkedFrame {
  path: string;
  init: VideoFrameBufferInit;
}

/** A frame that is not yet a photo. */
export type Negative = VideoFrame | ParkedFrame;

// A worker handles one frame at a time, and a new buffer for each would pile up until collected.
let buffer = new Uint8Array();

function bufferOf(length: number) {
  if (buffer.length !== length) buffer = new Uint8Array(length);
  return buffer;
}

async function remove(path: string) {
  const { folder, name } = await locate(path);
  await folder.removeEntry(name);
}

/** Not flushed: nothing reads a parked frame after a crash. */
async function withFile<T>(path: string, visit: (file: FileSystemSyncAccessHandle) => T): Promise<T> {
  const file = await (await handleAt(path, true)).createSyncAccessHandle();
  try {
    return visit(file);
  } finally {
    file.close();
  }
}

/** Writes the frame's raw pixels to a file, and closes it. */
export async function park(
  frame: VideoFrame & { rotation?: number; flip?: boolean },
  path: string,
): Promise<ParkedFrame> {
  const { visibleRect, timestamp, rotation, flip } = frame;
  // A frame that lives on the GPU has no format of its own.
  const options: VideoFrameCopyToOptions = frame.format ? {} : { format: 'RGBX' };
  const init = {
    format: frame.format ?? 'RGBX',
    codedWidth: visibleRect?.width ?? frame.codedWidth,
    codedHeight: visibleRect?.height ?? frame.codedHeight,
    colorSpace: frame.format ? frame.colorSpace.toJSON() : undefined,
    timestamp,
    rotation,
    flip,
  };
  const pixels = bufferOf(frame.allocationSize(options));
  await frame.copyTo(pixels, options).finally(() => frame.close());
  const written = await needingSpace(() => withFile(path, (file) => file.write(pixels)));
  if (written === pixels.length) return { path, init };
  await remove(path);
  throw new DiskFullError();
}

async function unpark({ path, init }: ParkedFrame): Promise<VideoFrame> {
  return withFile(path, (file) => {
    const pixels = bufferOf(file.getSize());
    file.read(pixels);
    return new VideoFrame(pixels, init);
  }).finally(() => remove(path));
}

/** Draws the negative upright, and lets go of it. */
export async function print(negative: Negative): Promise<OffscreenCanvasRenderingContext2D> {
  const frame = negative instanceof VideoFrame ? negative : await unpark(negative);
  try {
    const context = blankCanvas({ width: frame.displayWidth, height: frame.displayHeight });
    context.drawImage(frame, 0, 0);
    return context;
  } finally {
    frame.close();
  }
}
