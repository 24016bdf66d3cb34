import type { Drawing } from '../../domain/drawing';
import type { Bytes } from '../../formats/binary';
import { readAll } from '../../formats/readAll';
import type { ExportJob } from './ExportJob';

export async function paintJpeg(job: ExportJob, drawing: Drawing, quality: number): Promise<Bytes> {
  const { files, images, newId } = job.ports;
  const path = `${job.scratch}/${newId()}.jpg`;
  job.signal.throwIfAborted();
  await images.paint(drawing, { path, quality });
  return readAll(files, path).finally(() => files.remove(path));
}
