import type { Files } from '../ports/Files';
import { withSource } from './withSource';

export function readAll(files: Pick<Files, 'open'>, path: string): Promise<Uint8Array<ArrayBuffer>> {
  return withSource(files, path, (source) => source.read(0, source.size));
}
