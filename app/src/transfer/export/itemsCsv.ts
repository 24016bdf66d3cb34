import { lightFormat } from 'date-fns/lightFormat';
import { safeName } from '../../domain/fileNames';
import { plainAmount } from '../../domain/money';
import type { Bytes } from '../../formats/binary';
import { writeCsv } from '../../formats/csv';
import type { ExportJob } from './ExportJob';

/** One row an item, and no row of totals, which sorting or summing a column would trip over. */
export function itemsCsv({ project, outgoing }: ExportJob, isInZip: (name: string) => boolean): Bytes {
  const folder = safeName(project.name);
  return writeCsv([
    ['File', 'Date', 'Amount', 'Currency', 'Note', 'Captured'],
    ...outgoing.map(({ name, item: { filedAt, amount, note, capturedAt } }) => [
      isInZip(name) ? `${folder}/${name}` : '',
      lightFormat(filedAt, 'yyyy-MM-dd'),
      amount ? { decimal: plainAmount(amount) } : '',
      amount?.currency ?? '',
      note,
      lightFormat(capturedAt, 'yyyy-MM-dd HH:mm:ss'),
    ]),
  ]);
}
