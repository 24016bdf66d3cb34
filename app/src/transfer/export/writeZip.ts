import { safeName } from '../../domain/fileNames';
import type { Bytes } from '../../formats/binary';
import { zipWriter } from '../../formats/zipWriter';
import type { ExportJob } from './ExportJob';
import type { Output } from '../fillSink';
import { forEachCopy } from './forEachCopy';

export async function writeZip(job: ExportJob, csv: Bytes | null, output: Output): Promise<void> {
  const folder = safeName(job.project.name);
  const zip = zipWriter(output);
  await forEachCopy(job, ({ item, name }, chunks) =>
    zip.add(`${folder}/${name}`, new Date(item.capturedAt), chunks),
  );
  if (csv) await zip.add(`${folder}.csv`, job.ports.now(), [csv]);
  await zip.end();
}
