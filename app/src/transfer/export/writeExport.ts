import type { ExportOptions } from '../../domain/exportOptions';
import { chunksOf } from '../../formats/chunksOf';
import { contentOf } from '../../formats/content';
import type { ExportJob } from './ExportJob';
import type { Output } from '../fillSink';

/** Each format's code is loaded when it is first used, to keep it out of the app's start. */
export async function writeExport(job: ExportJob, options: ExportOptions, output: Output): Promise<void> {
  switch (options.format) {
    case 'csv': {
      const { itemsCsv } = await import('./itemsCsv');
      return output.write(itemsCsv(job, () => true));
    }
    case 'zip': {
      const { writeZip } = await import('./writeZip');
      return writeZip(job, options.withCsv, output);
    }
    case 'pdf': {
      const { makeReport } = await import('./report/makeReport');
      const report = contentOf(await makeReport(job, options.photosPerPage));
      for await (const chunk of chunksOf(report, job.signal)) await output.write(chunk);
    }
  }
}
