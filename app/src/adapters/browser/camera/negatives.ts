import { DiskFullError } from '../../../domain/errors';
import { locate, needingSpace, openAccess } from '../files/opfs';
import { drawAt } from '../images/canvas';
import { transfer } from '../workers/connect';

interface ParkedFrame {
  path: string;
  init: VideoFrameBufferInit;
}

/** A frame that is not yet a photo. */
export type Negative = VideoFrame | ParkedFrame;
export type Print = OffscreenCanvasRenderingContext2D;

/** Marks a frame to be moved to another thread, so that none is left open on this one. */
export const handOver = <T extends Negative>(negative: T) =>
  negative instanceof VideoFrame ? transfer(negative, [negative]) : negative;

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
  const file = await openAccess(path);
  try {
    return visit(file);
  } finally {
    file.close();
  }
}

/** Takes all that is needed to make the frame again, and closes it. */
async function takeApart(frame: VideoFrame & { rotation?: number; flip?: boolean }) {
  const { visibleRect, timestamp, rotation, flip } = frame;
  // A frame that lives on the GPU may have no format of its own.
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
  try {
    const pixels = bufferOf(frame.allocationSize(options));
    await frame.copyTo(pixels, options);
    return { pixels, init };
  } finally {
    frame.close();
  }
}

export async function copyOut(frame: VideoFrame): Promise<VideoFrame> {
  const { pixels, init } = await takeApart(frame);
  return handOver(new VideoFrame(pixels, init));
}

export async function park(frame: VideoFrame, path: string): Promise<ParkedFrame> {
  const { pixels, init } = await takeApart(frame);
  const written = await needingSpace(() => withFile(path, (file) => file.write(pixels)));
  if (written === pixels.length) return { path, init };
  await remove(path);
  throw new DiskFullError();
}

function unpark({ path, init }: ParkedFrame): Promise<VideoFrame> {
  return withFile(path, (file) => {
    const pixels = bufferOf(file.getSize());
    file.read(pixels);
    return new VideoFrame(pixels, init);
  }).finally(() => remove(path));
}

/** Draws the negative upright, and lets go of it. */
export async function print(negative: Negative): Promise<Print> {
  const frame = negative instanceof VideoFrame ? negative : await unpark(negative);
  try {
    return drawAt({ width: frame.displayWidth, height: frame.displayHeight }, frame);
  } finally {
    frame.close();
  }
}
