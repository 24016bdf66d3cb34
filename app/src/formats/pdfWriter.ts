import fontkit, { type Font } from '@cantoo/fontkit';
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
import { NEEDS_SHAPING, shapedOutline } from './shapedOutline';

/** The stroke that stands in for a bold face, as a share of the text's size. */
const BOLD_STROKE = 0.028;

/** Measures are in points, from the top left corner. */
export interface PdfPage {
  text(layer: TextLayer): void;
  path(layer: PathLayer): void;
  picture(jpeg: Bytes, place: Rect): Promise<void>;
  /** Lets readers search and copy text that was drawn, this wide, in some other way. */
  unseenText(layer: TextLayer, width: number): void;
}

export interface PdfWriter {
  fontHas(text: string): boolean;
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
  const face = fontkit.create(about.font) as Font;
  const characters = new Set(face.characterSet.map((codePoint) => String.fromCodePoint(codePoint)));

  function addPage(): PdfPage {
    const page = pdf.addPage([width, height]);
    page.setFont(font);
    return {
      text(layer) {
        const { text, x, y, size, bold, color } = layer;
        const strokeWidth = size * BOLD_STROKE;
        if (NEEDS_SHAPING.test(text)) {
          const { d, width } = shapedOutline(face, layer);
          this.path({ kind: 'path', d, color, strokeWidth: null });
          if (bold) this.path({ kind: 'path', d, color, strokeWidth });
          this.unseenText(layer, width);
        } else {
          const { rgb } = colorString(color);
          const stroke = { renderMode: TextRenderingMode.FillAndOutline, strokeColor: rgb, strokeWidth };
          page.drawText(text, { x, y: height - y, size, color: rgb, ...(bold && stroke) });
        }
      },

      path({ d, color, strokeWidth }) {
        const { rgb, alpha } = colorString(color);
        const paint =
          strokeWidth === null
            ? { color: rgb, opacity: alpha }
            : { borderColor: rgb, borderOpacity: alpha, borderWidth: strokeWidth };
        page.drawSvgPath(d, { x: 0, y: height, ...paint });
      },

      async picture(jpeg, place) {
        page.drawImage(await pdf.embedJpg(jpeg), { ...place, y: height - place.y - place.height });
      },

      unseenText({ text, x, y, size }, width) {
        const span = ['/Span', `<< /ActualText ${PDFHexString.fromText(text).toString()} >>`];
        page.pushOperators(PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, span));
        // Readers put it in the place of the text that it is marked on.
        page.drawText(' '.repeat(Math.max(1, width / font.widthOfTextAtSize(' ', size))), {
          x,
          y: height - y,
          size,
        });
        page.pushOperators(endMarkedContent());
      },
    };
  }

  return {
    fontHas: (text) => Array.from(text).every((character) => characters.has(character)),
    widthOf: (text, size) =>
      NEEDS_SHAPING.test(text)
        ? shapedOutline(face, { text, size, x: 0, y: 0 }).width
        : font.widthOfTextAtSize(text, size),
    addPage,
    end: () => pdf.save(),
  };
}
