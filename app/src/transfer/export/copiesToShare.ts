import { MEDIA_FORMATS } from '../../domain/media';
import type { SharedFile } from '../../ports/Share';
import type { ExportJob } from './ExportJob';
import { fillSink } from '../fillSink';
import { forEachCopy } from './forEachCopy';

export async function copiesToShare(job: ExportJob): Promise<SharedFile[]> {
  const copies: SharedFile[] = [];
  await forEachCopy(job, async ({ item, name, format }, chunks) => {
    const path = `${job.scratch}/${item.id}.${format}`;
    await fillSink(await job.ports.files.create(path), async (output) => {
      for await (const chunk of chunks) await output.write(chunk);
    });
    copies.push({ path, name, mimeType: MEDIA_FORMATS[format].mimeType });
  });
  return copies;
}
