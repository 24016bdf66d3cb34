import type { ExportOptions } from '../../../domain/exportOptions';
import type { Bytes } from '../../../formats/binary';
import { pdfWriter } from '../../../formats/pdfWriter';
import { inParallel } from '../../inParallel';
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

  let done = 0;
  const blanks = pages.all.map((contents) => ({ contents, page: pdf.addPage() }));
  await inParallel(blanks, PAGES_AT_ONCE, async ({ contents, page }) => {
    await drawPage(job, pages.typeset, page, contents);
    job.progress(++done, blanks.length);
  });
  return pdf.end();
}
