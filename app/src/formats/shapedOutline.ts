import type { Font } from '@cantoo/fontkit';
import type { TextLayer } from '../domain/drawing';

/** pdf-lib sets glyphs side by side, which would misplace these. */
export const NEEDS_SHAPING = /[\p{M}\p{Script=Devanagari}]/u;

/** Text as an SVG path, with each glyph where the font's rules put it. */
export function shapedOutline(
  font: Font,
  { text, size, x, y }: Pick<TextLayer, 'text' | 'size' | 'x' | 'y'>,
) {
  // Left to itself, fontkit would go by the script of the first letter.
  const { glyphs, positions } = font.layout(text, [], /\p{Script=Devanagari}/u.test(text) ? 'dev2' : null);
  const scale = size / font.unitsPerEm;
  let width = 0;
  const outlines = (positions ?? []).map(({ xAdvance, xOffset, yOffset }, index) => {
    const left = x + width + xOffset * scale;
    width += xAdvance * scale;
    return glyphs[index]?.path.transform(scale, 0, 0, -scale, left, y - yOffset * scale).toSVG();
  });
  return { d: outlines.join(''), width };
}
