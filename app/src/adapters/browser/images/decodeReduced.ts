import type { Size } from '../../../domain/geometry';
import { thumbnailSize } from '../../../domain/media';
import { contentOf } from '../../../formats/content';
import { readJpegFrame } from '../../../formats/readJpegFrame';

/** A JPEG decodes at these fractions of its size in about half the time. */
const DIVISORS = [8, 4, 2];

/** A large JPEG, decoded just large enough for its thumbnail. Null for other files, and in Safari. */
export async function decodeReduced(file: Blob): Promise<{ picture: VideoFrame; size: Size } | null> {
  if (!('ImageDecoder' in self) || file.type !== 'image/jpeg') return null;
  const data = new Uint8Array(await file.arrayBuffer());
  const frame = await readJpegFrame(contentOf(data));
  const divisor = frame && DIVISORS.find((by) => frame.width / by >= thumbnailSize(frame).width);
  if (!divisor) return null;

  const { width, height, isSideways } = frame;
  const decoder = new ImageDecoder({
    data,
    transfer: [data.buffer],
    type: file.type,
    desiredWidth: Math.ceil(width / divisor),
    desiredHeight: Math.ceil(height / divisor),
  });
  const { image } = await decoder.decode().finally(() => decoder.close());
  return { picture: image, size: isSideways ? { width: height, height: width } : { width, height } };
}
