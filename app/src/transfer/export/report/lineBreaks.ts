const ATTACHED = String.raw`(?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D\S?)*`;
const UNSPACED = String.raw`[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]`;
// Phones have no Intl.Segmenter.
const CHARACTER = new RegExp(String.raw`\p{Regional_Indicator}{2}|.${ATTACHED}`, 'gsu');
const WORD = new RegExp(
  String.raw` +|${UNSPACED}${ATTACHED}[、。，！？：；」』）ー]*|(?:(?!${UNSPACED})[^ ])+`,
  'gu',
);

/** What a reader sees as single characters: a letter with its accents, a flag, a joined emoji. */
export function charactersOf(text: string): string[] {
  return text.match(CHARACTER) ?? [];
}

/** Breaks between words, and within one that is wider than a line. */
export function breakLines(paragraph: string, width: number, widthOf: (text: string) => number): string[] {
  const pieces = (paragraph.match(WORD) ?? []).flatMap((word) =>
    widthOf(word) > width ? charactersOf(word) : word,
  );
  const lines = [];
  let line = '';
  let used = 0;
  for (const piece of pieces) {
    if (line && piece.trim() && used + widthOf(piece) > width) {
      lines.push(line.trimEnd());
      line = '';
      used = 0;
    }
    line += piece;
    used += widthOf(piece);
  }
  return [...lines, line.trimEnd()];
}
