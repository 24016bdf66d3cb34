import * as v from 'valibot';
import { INVISIBLE } from './typedText';

const MAX_NAME_LENGTH = 60;

function tidy(name: string): string {
  return name
    .toWellFormed()
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Equal for names that differ only in case, spacing or Unicode composition. */
export function nameKey(name: string): string {
  // Lower then upper, so that ß, ẞ and SS agree.
  return tidy(name).toLowerCase().toUpperCase().normalize('NFC');
}

export function projectNameSchema(takenNames: readonly string[]) {
  const taken = new Set(takenNames.map(nameKey));
  return v.pipe(
    v.string(),
    v.transform(tidy),
    v.regex(/[^\p{Cf}\p{M}\s]/u, 'Enter a name.'),
    v.maxCodePoints(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
    v.check((name) => !taken.has(nameKey(name)), 'You already have a project with this name.'),
  );
}

/** The name itself if it is free, otherwise "Name (2)", "Name (3)" and so on. */
export function freeProjectName(name: string, takenNames: readonly string[]): string {
  const taken = new Set(takenNames.map(nameKey));
  for (let copy = 1; ; copy++) {
    const suffix = copy === 1 ? '' : ` (${copy})`;
    const stem = Array.from(tidy(name)).slice(0, MAX_NAME_LENGTH - suffix.length);
    const candidate = stem.join('').trimEnd() + suffix;
    if (!taken.has(nameKey(candidate))) return candidate;
  }
}
