import * as v from 'valibot';

const MIN_LENGTH = 8;

/** Keyboards differ in how they compose accents and which space they give, and pasting adds spaces. */
const tidy = (typed: string) =>
  typed
    .replace(/\p{Zs}/gu, ' ')
    .trim()
    .normalize('NFC');

/** What the user may have meant, the likeliest first. Desktop age takes a passphrase exactly as typed. */
export function readingsOf(typed: string): string[] {
  return [...new Set([tidy(typed), typed, tidy(typed).normalize('NFKC'), tidy(typed).normalize('NFD')])];
}

/** The form that starts a backup. Its passphrase comes out tidied, or null for none. */
export const backupFormSchema = v.pipe(
  v.object({
    protect: v.boolean(),
    passphrase: v.pipe(v.string(), v.transform(tidy)),
    repeated: v.pipe(v.string(), v.transform(tidy)),
  }),
  v.forward(
    v.check(
      ({ protect, passphrase }) => !protect || Array.from(passphrase).length >= MIN_LENGTH,
      `Use at least ${MIN_LENGTH} characters.`,
    ),
    ['passphrase'],
  ),
  v.forward(
    v.check(
      ({ protect, passphrase, repeated }) => !protect || passphrase === repeated,
      "The two passphrases don't match.",
    ),
    ['repeated'],
  ),
  v.transform(({ protect, passphrase }) => ({ passphrase: protect ? passphrase : null })),
);
