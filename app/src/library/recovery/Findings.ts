import { countOf } from '../../domain/wording';

const items = (count: number) => countOf(count, 'item');

const WORDING = {
  damagedDatabase: () =>
    "The library's index was damaged, so it was set aside and made again from your files. Settings are back to their defaults. If you bought Premium, use Restore purchase.",
  damageFound: () =>
    "The library's index is damaged. Your photos and videos are not affected. Close the app and open it again: the index is then made again from your files, without notes, amounts and corrected dates.",
  project: (count: number) => `Brought back ${countOf(count, 'project')}.`,
  capture: (count: number, where: string) =>
    `Saved ${countOf(count, 'capture')}${where} that the app had not finished saving when it stopped.`,
  orphan: (count: number, where: string) =>
    `Brought back ${items(count)}${where} from the files alone. Notes, amounts and corrected dates come back only by restoring a backup.`,
  editedCopy: (count: number) => `Kept ${countOf(count, 'edited picture')} separately from the original.`,
  misplaced: (count: number, where: string) => `Found the misplaced files of ${items(count)}${where}.`,
  edit: (count: number) => `Made ${countOf(count, 'edited picture')} again.`,
  thumbnail: (count: number) => `Made ${countOf(count, 'thumbnail')} again.`,
  stray: (count: number) => `Removed ${countOf(count, 'unused thumbnail')}.`,
  missing: (count: number, where: string) =>
    `The photo or video is missing for ${items(count)}${where}. Restoring a backup brings back those that it holds.`,
  changed: (count: number, where: string) =>
    `The file seems damaged for ${items(count)}${where}. It was left as it is. Restoring a backup mends those that it holds.`,
  empty: (count: number, where: string) =>
    `The app stopped before it could save anything of ${countOf(count, 'capture')}${where}.`,
  unreadable: (count: number, where: string) =>
    `Could not open ${countOf(count, 'cut-off or damaged file')}${where}. Nothing was deleted.`,
  newer: (count: number) =>
    `Left ${countOf(count, 'project')} from a newer version of the app untouched. Update the app to see everything.`,
  skipped: () =>
    'Some files could not be read or mended just now. Nothing was deleted. Make sure that the device has free space, then restart the app and run Check library.',
  unfinished: () =>
    'Some interrupted work could not be finished. Nothing was lost. Run Check library in Settings, and repeat any move or delete that was under way.',
};

type Kind = keyof typeof WORDING;

/** Counts what recovery and checks come across, and says it in plain words. */
export class Findings {
  private tallies = new Map<Kind, { count: number; places: Set<string> }>();

  note(kind: Kind, project?: { name: string }, count = 1) {
    const tally = this.tallies.get(kind) ?? { count: 0, places: new Set() };
    tally.count += count;
    if (project) tally.places.add(project.name);
    this.tallies.set(kind, tally);
  }

  /** One part that fails is noted, and does not hold up the others. */
  async attempt<T>(part: Promise<T>, kind: 'skipped' | 'unfinished'): Promise<T | undefined> {
    try {
      return await part;
    } catch {
      this.note(kind);
      return undefined;
    }
  }

  inWords(): string[] {
    return (Object.keys(WORDING) as Kind[]).flatMap((kind) => {
      const tally = this.tallies.get(kind);
      if (!tally) return [];
      const places =
        tally.places.size > 2 ? countOf(tally.places.size, 'project') : [...tally.places].join(' and ');
      return WORDING[kind](tally.count, places && ` in ${places}`);
    });
  }
}
