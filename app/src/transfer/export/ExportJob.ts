import { UserError } from '../../domain/errors';
import { createNamer, extensionOf, timeName } from '../../domain/fileNames';
import { shownFile, type MediaFormat, type MediaItem } from '../../domain/media';
import type { Project } from '../../domain/project';
import type { Work } from '../../domain/work';
import type { DevicePorts } from '../../ports/Ports';

/** An item, with the name and format under which it leaves. */
export interface Outgoing {
  item: MediaItem;
  name: string;
  format: MediaFormat;
}

/** One share or export. */
export interface ExportJob extends Work {
  ports: Pick<DevicePorts, 'files' | 'images' | 'loadReportFont' | 'newId' | 'now' | 'regionCurrency'>;
  /** A folder for temporary files. */
  scratch: string;
  project: Project;
  /** Oldest first. */
  outgoing: Outgoing[];
  stamp: boolean;
  /** Asks whether a file may leave although it may still hold a location. */
  allowLocation: (name: string) => Promise<boolean>;
  leaveOut: (name: string, reason: string) => void;
}

export const FILE_MISSING = 'Its file is missing, or was moved or deleted just now.';
export const NOTHING_LEFT = 'These items are no longer in this project.';

/** Oldest first, whatever order they were selected in, so that the ZIP and the CSV number repeats alike. */
export async function readOutgoing(
  batches: AsyncIterable<MediaItem[]>,
  stamp: boolean,
  signal: AbortSignal,
): Promise<Outgoing[]> {
  const items = [];
  for await (const batch of batches) {
    signal.throwIfAborted();
    items.push(...batch);
  }
  if (items.length === 0) throw new UserError(NOTHING_LEFT);
  items.sort((a, b) => ((a.filedAt === b.filedAt ? a.id < b.id : a.filedAt < b.filedAt) ? -1 : 1));

  const distinctName = createNamer();
  return items.map((item) => {
    const stored = extensionOf(shownFile(item).filePath) as MediaFormat;
    const format = stamp && item.kind === 'photo' ? 'jpg' : stored;
    return { item, format, name: distinctName(timeName(item.filedAt), format) };
  });
}

export function totalBytes(outgoing: readonly Outgoing[]): number {
  return outgoing.reduce((sum, { item }) => sum + shownFile(item).sizeBytes, 0);
}
