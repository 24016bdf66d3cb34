import fontkit from '@cantoo/fontkit';
import {
  colorString,
  endMarkedContent,
  PDFDocument,
  PDFHexString,
  PDFOperator,
  PDFOperatorNames,
  TextRenderingMode,
} from '@cantoo/pdf-lib';
import type { PathLayer, TextLayer } from '../domain/drawing';
import type { Rect, Size } from '../domain/geometry';
import type { Bytes } from './binary';

/** The stroke that stands in for a bold face, as a share of the text's size. */
const BOLD_STROKE = 0.03;

/** Measures are in points, from the top left corner. */
export interface PdfPage {
  text(layer: TextLayer): void;
  path(layer: PathLayer): void;
  /** A picture of text takes that text as `words`, so that readers can search and copy it. */
  picture(jpeg: Bytes, place: Rect, words?: string): Promise<void>;
}

export interface PdfWriter {
  fontHas(codePoint: number): boolean;
  widthOf(text: string, size: number): number;
  addPage(): PdfPage;
  end(): Promise<Bytes>;
}

export async function pdfWriter(about: {
  title: string;
  createdAt: Date;
  paper: Size;
  font: Uint8Array;
}): Promise<PdfWriter> {
  const { width, height } = about.paper;
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(about.title, { showInWindowTitleBar: true });
  pdf.setCreationDate(about.createdAt);
  pdf.registerFontkit(fontkit);
  // Without ligatures each letter has a glyph of its own, so copied text is what was typed.
  const font = await pdf.embedFont(about.font, { subset: true, features: { liga: false, ccmp: false } });
  const characters = new Set(font.getCharacterSet());

  function addPage(): PdfPage {
    const page = pdf.addPage([width, height]);
    page.setFont(font);
    return {
      text({ text, x, y, size, bold, color }) {
        const { rgb } = colorString(color);
        const stroke = {
          renderMode: TextRenderingMode.FillAndOutline,
          strokeColor: rgb,
          strokeWidth: size * BOLD_STROKE,
        };
        page.drawText(text, { x, y: height - y, size, color: rgb, ...(bold && stroke) });
      },
      path({ d, color, strokeWidth }) {
        const { rgb, alpha } = colorString(color);
        const paint =
          strokeWidth === null
            ? { color: rgb, opacity: alpha }
            : { borderColor: rgb, borderOpacity: alpha, borderWidth: strokeWidth };
        page.drawSvgPath(d, { x: 0, y: height, ...paint });
      },
      async picture(jpeg, place, words) {
        const box = { ...place, y: height - place.y - place.height };
        page.drawImage(await pdf.embedJpg(jpeg), box);
        if (!words) return;
        const span = ['/Span', `<< /ActualText ${PDFHexString.fromText(words).toString()} >>`];
        page.pushOperators(PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, span));
        // Readers give the words the place of the text that they replace, so spaces span the picture.
        const size = place.height * 0.7;
        const spaces = ' '.repeat(Math.max(1, place.width / font.widthOfTextAtSize(' ', size)));
        page.drawText(spaces, { x: box.x, y: box.y + place.height / 4, size });
        page.pushOperators(endMarkedContent());
      },
    };
  }

  return {
    fontHas: (codePoint) => characters.has(codePoint),
    widthOf: (text, size) => font.widthOfTextAtSize(text, size),
    addPage,
    end: () => pdf.save(),
  };
}
