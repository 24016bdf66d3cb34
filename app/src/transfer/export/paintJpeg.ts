import type { Drawing } from '../../domain/drawing';
import type { Bytes } from '../../formats/binary';
import type { ExportJob } from './ExportJob';

export async function paintJpeg(job: ExportJob, drawing: Drawing, quality: number): Promise<Bytes> {
  const { files, images, newId } = job.ports;
  const path = `${job.scratch}/${newId()}.jpg`;
  job.signal.throwIfAborted();
  await images.paint(drawing, { path, quality });
  const painted = await files.open(path);
  try {
    return await painted.read(0, painted.size);
  } finally {
    painted.close();
    await files.remove(path);
  }
}
