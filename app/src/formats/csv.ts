import { unparse } from 'papaparse';
import type { Bytes } from './binary';

/** Text, or a number written out with a decimal point. */
export type Cell = string | { decimal: string };

/** Without this, Excel takes the file for a legacy encoding and spoils accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** What a spreadsheet would run, which is not a plain negative number. */
const FORMULA = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@＝＋－＠]/;

/** Where decimals follow a comma, spreadsheets expect that in numbers, and semicolons between cells. */
export function writeCsv(rows: Cell[][], locale?: string): Bytes {
  const [point, delimiter] = (0.5).toLocaleString(locale).includes(',') ? [',', ';'] : ['.', ','];
  const cells = rows.map((row) =>
    row.map((cell) => (typeof cell === 'string' ? cell : cell.decimal.replace('.', point))),
  );
  return new TextEncoder().encode(
    `${BYTE_ORDER_MARK}${unparse(cells, { delimiter, escapeFormulae: FORMULA })}\r\n`,
  );
}
