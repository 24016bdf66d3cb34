// Letters that people read as accented, but that Unicode does not take apart.
const PLAIN_LETTERS: Record<string, string> = { Æ: 'AE', Đ: 'D', Ħ: 'H', Ł: 'L', Ø: 'O', Œ: 'OE' };

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks change the letter.
const ACCENTS = /[\u0300-\u036F]|[\u05B0-\u05BD]|[\u064B-\u0652]/g;

/** Equal for texts that differ only in case, accents, spacing or the keyboard's style of quote. */
export function foldForSearch(text: string): string {
  return (
    text
      .toWellFormed()
      .normalize('NFKD')
      // Lower then upper, so that ß, ẞ and SS agree.
      .toLowerCase()
      .toUpperCase()
      .replace(ACCENTS, '')
      .replace(/\p{Cf}|\uFE0F/gu, '')
      .replace(/[ÆĐĦŁØŒ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim()
  );
}
