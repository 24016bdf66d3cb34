import { UnreadableMediaError } from '../../domain/errors';
import { resolutionOf } from '../../domain/resolution';
import { probeVideo } from '../../formats/probeVideo';
import { withSource } from '../../formats/withSource';
import type { Intake, Staged } from '../Library';
import type { Parts } from '../openParts';
import { isCopy } from '../paths';

export function nullIfUnreadable(failure: unknown): null {
  if (failure instanceof UnreadableMediaError) return null;
  throw failure;
}

export async function inspect(
  { files, ports }: Parts,
  { kind, filePath, thumbPath }: Pick<Staged, 'kind' | 'filePath' | 'thumbPath'>,
): ReturnType<Intake['inspect']> {
  if (!(await files.size(filePath))) throw new UnreadableMediaError();
  const video = kind === 'video' ? await withSource(files, filePath, probeVideo) : null;
  const decoded = await ports.images.thumbnail(filePath, kind, thumbPath).catch((failure: unknown) => {
    // A sound clip that exists nowhere else is not given up for want of a thumbnail.
    if (video && failure instanceof UnreadableMediaError && !isCopy(filePath)) return video;
    throw failure;
  });
  const { width, height } = video ?? decoded;
  return {
    width,
    height,
    durationSec: video?.durationSec ?? null,
    resolution: resolutionOf(kind, { width, height }),
  };
}
