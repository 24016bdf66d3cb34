import type { ExportOptions } from '../../../domain/exportOptions';
import type { Bytes } from '../../../formats/binary';
import { pdfWriter } from '../../../formats/pdfWriter';
import type { ExportJob } from '../ExportJob';
import { createTypesetter } from './createTypesetter';
import { drawPage } from './drawPage';
import { layOutItems } from './layOutItems';
import { layOutFooters, layOutTitle, layOutTotals } from './layOutSummary';
import { Pages } from './Pages';

const A4 = { width: 595.28, height: 841.89 };
const LETTER = { width: 612, height: 792 };
/** The currencies of the regions that print on Letter paper. */
const LETTER_REGIONS = ['USD', 'CAD', 'MXN', 'CLP', 'COP', 'PHP'];
const PAGES_AT_ONCE = 3;

export async function makeReport(
  job: ExportJob,
  photosPerPage: ExportOptions['photosPerPage'],
): Promise<Bytes> {
  const { ports, project, outgoing } = job;
  const paper = LETTER_REGIONS.includes(ports.regionCurrency()) ? LETTER : A4;
  const font = await ports.loadReportFont();
  const pdf = await pdfWriter({ title: project.name, createdAt: ports.now(), paper, font });

  const items = outgoing.map(({ item }) => item);
  const pages = new Pages(paper, createTypesetter(pdf, ports.images));
  layOutTitle(pages, project, items);
  layOutTotals(pages, items);
  await layOutItems(pages, outgoing, photosPerPage);
  layOutFooters(pages, project);

  for (let done = 0; done < pages.all.length; done += PAGES_AT_ONCE) {
    job.progress(done, pages.all.length);
    const drawing = pages.all
      .slice(done, done + PAGES_AT_ONCE)
      .map((contents) => drawPage(job, pages.typeset, pdf.addPage(), contents));
    // After a failure, no page may still be painting into the scratch folder when that is removed.
    await Promise.allSettled(drawing);
    await Promise.all(drawing);
  }
  return pdf.end();
}
