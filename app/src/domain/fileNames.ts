import { lightFormat } from 'date-fns/lightFormat';
import { nameKey } from './projectName';

/** File systems allow 255 bytes. The rest is room for dates, a copy number and an extension. */
const MAX_STEM_BYTES = 200;

const FORBIDDEN = /[/\\:|*?<>]/g;
// Direction overrides can make a name show a false extension.
const UNSEEN = /[\s\p{Cc}\u200E\u200F\u202A-\u202E\u2066-\u2069]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³])(?= *(\.|$))/i;

function cutToBytes(text: string, limit: number): string {
  const bytes = new TextEncoder().encode(text);
  // Decoding as a stream holds back a character that the cut has split.
  return bytes.length <= limit ? text : new TextDecoder().decode(bytes.subarray(0, limit), { stream: true });
}

/** A folder name, or a file name less its extension, that Windows, macOS, Linux and phones all accept. */
export function safeName(text: string): string {
  const plain = text.toWellFormed().normalize('NFC').replace(UNSEEN, ' ').replace(FORBIDDEN, '-');
  const name = cutToBytes(plain.replaceAll('"', "'").replace(/^[. ]+/, ''), MAX_STEM_BYTES);
  return name.replace(/[. ]+$/, '').replace(WINDOWS_DEVICE, '$1_') || 'Untitled';
}

/** Gives safe names for one folder. A repeat, in any case, becomes "Name (2)", "Name (3)" and so on. */
export function createNamer(): (text: string, extension?: string) => string {
  // Each name given, with the number from which to try its next repeat.
  const given = new Map<string, number>();
  return (text, extension) => {
    const stem = safeName(text);
    const ending = extension ? `.${extension}` : '';
    const key = nameKey(stem + ending);
    let copy = given.get(key) ?? 2;
    let name = stem + ending;
    while (given.has(nameKey(name))) name = `${stem} (${copy++})${ending}`;
    given.set(nameKey(name), 2).set(key, copy);
    return name;
  };
}

/** "2027-01-08 14.03.22", in the device's time zone. */
export function timeName(time: string): string {
  return lightFormat(time, 'yyyy-MM-dd HH.mm.ss');
}

export function extensionOf(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}
