import { UserError } from '../../domain/errors';
import { safeName } from '../../domain/fileNames';
import { zipWriter } from '../../formats/zipWriter';
import type { Output } from '../fillSink';
import type { ExportJob } from './ExportJob';
import { forEachCopy } from './forEachCopy';

export async function writeZip(job: ExportJob, withCsv: boolean, output: Output): Promise<void> {
  const folder = safeName(job.project.name);
  const zip = zipWriter(output);
  const added = new Set<string>();
  await forEachCopy(job, ({ item, name }, chunks) => {
    added.add(name);
    return zip.add(`${folder}/${name}`, new Date(item.capturedAt), chunks);
  });
  if (added.size === 0)
    throw new UserError('Nothing was exported: every file is missing, unreadable or left out.');
  if (withCsv) {
    const { itemsCsv } = await import('./itemsCsv');
    await zip.add(`${folder}.csv`, job.ports.now(), [itemsCsv(job, (name) => added.has(name))]);
  }
  await zip.end();
}
