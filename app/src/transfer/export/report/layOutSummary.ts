import type { MediaItem } from '../../../domain/media';
import { formatMoney, sumMoney } from '../../../domain/money';
import { monthOf } from '../../../domain/months';
import type { Project } from '../../../domain/project';
import { countOf, formatDate, formatMonth } from '../../../domain/wording';
import { filledRect } from '../photoDrawing';
import type { TextStyle } from './createTypesetter';
import { placeLine, STYLE, type Pages } from './Pages';

const SECTION_GAP = 18;
const ROW_PADDING = 4;

function describe(items: readonly MediaItem[]): string {
  const days = new Set([...items.slice(0, 1), ...items.slice(-1)].map(({ filedAt }) => formatDate(filedAt)));
  const counts = ['photo', 'video'].flatMap((kind) => {
    const { length } = items.filter((item) => item.kind === kind);
    return length > 0 ? countOf(length, kind) : [];
  });
  return `${[...days].join(' – ')} · ${counts.join(', ')}`;
}

export function layOutTitle(pages: Pages, project: Project, items: readonly MediaItem[]) {
  const { body } = pages;
  pages.add(filledRect({ ...body, height: 3 }, project.color));
  pages.y += 12;
  pages.write(pages.typeset(project.name, STYLE.title, body.width));
  pages.write(pages.typeset(describe(items), STYLE.subtitle, body.width));
  pages.y += SECTION_GAP;
}

/** A row for each month and currency that has amounts, then the sums of them all. */
export function layOutTotals(pages: Pages, items: readonly MediaItem[]) {
  const priced = items.filter(({ amount }) => amount);
  if (priced.length === 0) return;

  function addRows(label: string, summed: readonly MediaItem[], style: TextStyle) {
    const typeset = (text: string) => pages.typeset(text, style, pages.body.width);
    pages.y += ROW_PADDING;
    const totals = sumMoney(summed.flatMap(({ amount }) => amount ?? []));
    for (const total of totals) {
      const named = totals.length > 1 ? `${label} (${total.currency})` : label;
      pages.write(typeset(named), pages.body, typeset(formatMoney(total))[0]);
    }
    pages.y += ROW_PADDING;
    pages.add(pages.rule());
  }

  pages.add(pages.rule());
  const months = priced.map(({ filedAt }) => monthOf(filedAt).start);
  for (const start of new Set(months)) {
    const inMonth = priced.filter((_, index) => months[index] === start);
    addRows(formatMonth(monthOf(start)), inMonth, STYLE.body);
  }
  addRows('Total', priced, STYLE.strong);
  pages.y += SECTION_GAP;
}

/** Comes last, when the number of pages is known. */
export function layOutFooters(pages: Pages, project: Project) {
  const { x, y, width, height } = pages.body;
  const top = y + height + 12;
  const name = pages.typeset(project.name, STYLE.small, width * 0.8);
  pages.all.forEach((page, index) => {
    const number = pages.typeset(`Page ${index + 1} of ${pages.all.length}`, STYLE.small, width);
    page.push(
      pages.rule(top),
      ...name.flatMap((line, row) => placeLine(line, { x, y: top + ROW_PADDING + row * line.height })),
      ...number.flatMap((line) => placeLine(line, { x: x + width - line.width, y: top + ROW_PADDING })),
    );
  });
}
