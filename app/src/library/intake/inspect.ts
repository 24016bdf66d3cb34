import { UnreadableMediaError } from '../../domain/errors';
import { resolutionOf } from '../../domain/resolution';
import { probeVideo } from '../../formats/probeVideo';
import type { Files } from '../../ports/Files';
import type { Intake, Staged } from '../Library';
import type { Parts } from '../openParts';

export async function probeVideoAt(files: Files, path: string) {
  const source = await files.open(path);
  return probeVideo(source).finally(() => source.close());
}

export async function inspect(
  { files, ports }: Parts,
  { kind, filePath, thumbPath }: Pick<Staged, 'kind' | 'filePath' | 'thumbPath'>,
): ReturnType<Intake['inspect']> {
  if (!(await files.size(filePath))) throw new UnreadableMediaError();
  const video = kind === 'video' ? await probeVideoAt(files, filePath) : null;
  const decoded = await ports.images.thumbnail(filePath, kind, thumbPath);
  const { width, height } = video ?? decoded;
  return {
    width,
    height,
    durationSec: video?.durationSec ?? null,
    resolution: resolutionOf(kind, { width, height }),
  };
}
