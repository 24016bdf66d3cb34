import type { DevicePorts } from '../ports/Ports';
import { SCRATCH } from './paths';
import { bestEffort, forAll } from './tasks';

/** Temporary folders. */
export class Scratch {
  private lent = new Set<string>();

  constructor(private ports: Pick<DevicePorts, 'files' | 'newId'>) {}

  async lend<T>(task: (folder: string) => Promise<T>): Promise<T> {
    const folder = `${SCRATCH}/${this.ports.newId()}`;
    this.lent.add(folder);
    try {
      return await task(folder);
    } finally {
      await bestEffort(this.ports.files.remove(folder));
      this.lent.delete(folder);
    }
  }

  async removeUnused(): Promise<void> {
    const { files } = this.ports;
    const paths = (await files.list(SCRATCH)).map(({ name }) => `${SCRATCH}/${name}`);
    await forAll(
      paths.filter((path) => !this.lent.has(path)),
      (path) => files.remove(path),
    );
  }
}
