import type { PathLayer } from '../../../domain/drawing';
import type { Point, Rect, Size } from '../../../domain/geometry';
import type { Outgoing } from '../ExportJob';
import { filledRect } from '../photoDrawing';
import type { Line, Run, Typesetter } from './createTypesetter';

/** The point is its top left corner. */
export interface PlacedRun extends Run, Point {
  kind: 'run';
}

export interface PlacedItem extends Outgoing {
  kind: 'item';
  frame: Rect;
}

export type Placed = PathLayer | PlacedRun | PlacedItem;

export const INK = { text: '#111113', secondary: '#5F5F66', line: '#D4D4D9', mat: '#F2F2F4' };

export const STYLE = {
  title: { size: 24, bold: true, color: INK.text },
  subtitle: { size: 11, bold: false, color: INK.secondary },
  strong: { size: 9.5, bold: true, color: INK.text },
  body: { size: 9.5, bold: false, color: INK.text },
  small: { size: 8, bold: false, color: INK.secondary },
};

const MARGIN = 44;
const FOOTER_HEIGHT = 18;
const ROUNDING = 0.01;

export const heightOf = (lines: readonly Line[]) => lines.reduce((sum, line) => sum + line.height, 0);

export function placeLine({ runs }: Line, { x, y }: Point): PlacedRun[] {
  return runs.map((run) => ({ kind: 'run', ...run, x: (x += run.width) - run.width, y }));
}

/** Pages being filled from the top down, in points. */
export class Pages {
  private current: Placed[] = [];
  readonly all = [this.current];
  /** Within the margins, and above the footer. */
  readonly body: Rect;
  /** How far the last page is filled. */
  y = MARGIN;

  constructor(
    { width, height }: Size,
    readonly typeset: Typesetter,
  ) {
    this.body = {
      x: MARGIN,
      y: MARGIN,
      width: width - 2 * MARGIN,
      height: height - 2 * MARGIN - FOOTER_HEIGHT,
    };
  }

  get room(): number {
    return this.body.y + this.body.height - this.y;
  }

  get itemsOnPage(): number {
    return this.current.filter(({ kind }) => kind === 'item').length;
  }

  turn() {
    this.all.push((this.current = []));
    this.y = this.body.y;
  }

  /** Turns the page unless this much fits. */
  need(height: number) {
    if (height > this.room + ROUNDING) this.turn();
  }

  add(...placed: Placed[]) {
    this.current.push(...placed);
  }

  rule(y = this.y): PathLayer {
    return filledRect({ ...this.body, y, height: 0.5 }, INK.line);
  }

  /** Writes lines down a column, on to further pages if need be. `aside` goes at the far end of the first. */
  write(lines: readonly Line[], { x, width }: Pick<Rect, 'x' | 'width'> = this.body, aside?: Line) {
    for (const line of lines) {
      this.need(line.height);
      const beside = line === lines[0] ? aside : undefined;
      const indent = line.rightToLeft && !beside ? width - line.width : 0;
      this.add(...placeLine(line, { x: x + indent, y: this.y }));
      if (beside) this.add(...placeLine(beside, { x: x + width - beside.width, y: this.y }));
      this.y += line.height;
    }
  }
}
