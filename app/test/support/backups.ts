import fs from 'node:fs';
import path from 'node:path';
import { firstValueFrom } from 'rxjs';
import * as backups from '../../src/transfer/backup';
import { nodeCryptography } from '../standIns/nodeCryptography';
import { fileSink } from '../standIns/nodeFiles';
import { storagePorts } from '../standIns/storagePorts';
import { collect, sha256, sourceOf } from './bytes';
import { addPhoto, addProject, addVideo, jpeg } from './seed';
import { startLibrary } from './startLibrary';
import { tempFolder } from './tempFolder';

export const unwatched = { signal: new AbortController().signal, progress() {} };

/** An empty library, which closes when the test ends. */
export const newInstall = () =>
  startLibrary({ ...storagePorts(tempFolder()), cryptography: nodeCryptography });

/** Uses every field that a backup has to carry. */
export async function addEverything(app) {
  const { library, ports } = app;
  const kitchen = await addProject(app, '12/B: "east" Кухня', { photos: 2 });
  await ports.files.write('scratch/edited.jpg', await jpeg({ width: 40, height: 30 }));
  const marks = [
    { kind: 'arrow', from: { x: 0.1, y: 0.2 }, to: { x: 1 / 3, y: 0.9 }, color: '#DF322B' },
    { kind: 'text', at: { x: 0.5, y: 0.5 }, text: 'Leak 💧', color: '#FFFFFF' },
  ];
  const edit = { turns: 1, crop: { x: 0.25, y: 0, width: 0.5, height: 0.5 }, marks };
  await addPhoto(app, kitchen.id, {
    capturedAt: new Date(2025, 2, 11, 14, 3, 22).toISOString(),
    orientation: 270,
    manual: { iso: 400, shutterSec: 1 / 60, evBias: -0.7 },
    edited: { filePath: 'scratch/edited.jpg', width: 40, height: 30, edit },
  });
  await addVideo(app, kitchen.id, { capturedAt: new Date(2025, 2, 12).toISOString() });
  const receipt = {
    capturedAt: new Date(2025, 3, 2).toISOString(),
    filedAt: new Date(2025, 2, 31).toISOString(),
    note: '=Café "台所"\nsecond line',
    amount: { minor: -123456, currency: 'EUR' },
    hdr: true,
  };
  const receipts = await addProject(app, '🧾'.repeat(60), { photos: [receipt, receipt] });
  await library.projects.update(receipts.id, { archived: true });
  const secret = await addProject(app, 'Private', { photos: 1, locked: true });
  await addProject(app, 'Empty');
  await library.settings.update({ currency: 'JPY', sortOrder: 'name' });
  return { kitchen, receipts, secret };
}

async function snapshotOf({ library, ports }) {
  const ids = (await firstValueFrom(library.projects.all$)).map(({ id }) => id);
  await library.locks.unlock(ids, 'Test');
  return backups.takeSnapshot(library, ports.now()).finally(() => library.locks.relock(ids));
}

/** Every field of every project and item, and the hashes of the files that cannot be made again. */
export async function contentsOf(app) {
  const hashOf = (file) => file && sha256(fs.readFileSync(path.join(app.ports.root, file.filePath)));
  const contents = {};
  for (const { project, batches } of (await snapshotOf(app)).projects) {
    const items = (await collect(batches)).flat();
    contents[project.name] = {
      ...project,
      items: items.map((item) => ({ ...item, hashes: [hashOf(item), hashOf(item.edited)] })),
    };
  }
  return contents;
}

export async function backUp(
  app,
  { passphrase = null, work = unwatched, file = path.join(tempFolder(), 'backup') } = {},
) {
  await backups.writeBackup(
    app.ports,
    { snapshot: await snapshotOf(app), sink: fileSink(file), passphrase },
    work,
  );
  return fs.readFileSync(file);
}

export async function openBackup(bytes, passphrase) {
  const source = sourceOf(bytes);
  const archive = passphrase ? await backups.unlockBackup(nodeCryptography, source, passphrase) : source;
  return backups.readBackup(nodeCryptography, archive);
}

export async function restore(app, bytes, { passphrase, work = unwatched } = {}) {
  const { shortfall, ...counts } = await backups.restoreBackup(
    app,
    await openBackup(bytes, passphrase),
    work,
  );
  return { ...counts, lost: shortfall.lines };
}
