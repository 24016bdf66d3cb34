import type { TextLayer } from '../../../domain/drawing';
import { INVISIBLE } from '../../../domain/typedText';
import type { PdfWriter } from '../../../formats/pdfWriter';
import type { Images } from '../../../ports/Images';
import { breakLines, charactersOf } from './lineBreaks';

export type TextStyle = Pick<TextLayer, 'size' | 'bold' | 'color'>;

/** A stretch of a line: in the embedded font, or else painted with the system's. */
export interface Run extends TextStyle {
  text: string;
  embedded: boolean;
  width: number;
}

export interface Line {
  runs: Run[];
  width: number;
  height: number;
  rightToLeft: boolean;
}

export type Typesetter = (text: string, style: TextStyle, width: number) => Line[];

/** A line's height, and its baseline's distance from its top, in text sizes. */
export const LEADING = 1.45;
export const BASELINE = 1.06;

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

function paragraphsOf(text: string): string[] {
  const plain = text.toWellFormed().normalize('NFC').replace(INVISIBLE, '').trim();
  return plain ? plain.split(/\r\n|[\n\r\u2028\u2029]/).map((part) => part.replace(/\p{Cc}/gu, ' ')) : [];
}

export function createTypesetter(
  font: Pick<PdfWriter, 'fontHas' | 'widthOf'>,
  system: Pick<Images, 'measureText'>,
): Typesetter {
  function split(text: string): Pick<Run, 'text' | 'embedded'>[] {
    // The system orders and joins such letters only if it is given the whole line.
    if (RIGHT_TO_LEFT.test(text)) return [{ text, embedded: false }];
    const parts: ReturnType<typeof split> = [];
    for (const character of charactersOf(text)) {
      const last = parts.at(-1);
      const embedded = font.fontHas(character);
      if (last && (last.embedded === embedded || character === ' ')) last.text += character;
      else parts.push({ text: character, embedded });
    }
    return parts;
  }

  function lineOf(text: string, style: TextStyle, rightToLeft = false): Line {
    const runs = split(text).map(({ text, embedded }) => ({
      ...style,
      embedded,
      // The embedding marks put closing punctuation at the left end.
      text: rightToLeft && !embedded ? `\u202B${text}\u202C` : text,
      width: embedded ? font.widthOf(text, style.size) : system.measureText({ ...style, text }),
    }));
    const width = runs.reduce((sum, run) => sum + run.width, 0);
    return { runs, width, height: style.size * LEADING, rightToLeft };
  }

  const widths = new Map<string, number>();
  function widthOf(text: string, style: TextStyle): number {
    const key = [style.size, style.bold, text].join();
    const width = widths.get(key) ?? lineOf(text, style).width;
    widths.set(key, width);
    return width;
  }

  return (text, style, width) =>
    paragraphsOf(text).flatMap((paragraph) => {
      const rightToLeft = RIGHT_TO_LEFT.test(/\p{L}/u.exec(paragraph)?.[0] ?? '');
      const lines = breakLines(paragraph, width, (piece) => widthOf(piece, style));
      return lines.map((line) => lineOf(line, style, rightToLeft));
    });
}
