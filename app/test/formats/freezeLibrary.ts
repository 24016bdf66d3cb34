// Makes the sample library of the current format: `npx tsx app/test/formats/freezeLibrary.ts`.
import fs from 'node:fs';
import path from 'node:path';
import { editDrawing } from '../../src/domain/editDrawing';
import { withCaptureTime } from '../../src/formats/jpegMetadata';
import { openLibrary } from '../../src/library/openLibrary';
import { FORMAT } from '../../src/library/paths';
import { storagePorts } from '../standIns/storagePorts';
import { contents } from '../support/contents';
import { addProject, addVideo, jpeg } from '../support/seed';

const EDIT = {
  turns: 1,
  crop: { x: 0, y: 0.25, width: 1, height: 0.5 },
  marks: [{ kind: 'arrow', from: { x: 0.2, y: 0.3 }, to: { x: 0.8, y: 0.6 }, color: '#DF322B' }],
};

async function shot(capturedAt, facts) {
  return {
    bytes: withCaptureTime(await jpeg(), new Date(capturedAt)),
    capturedAt,
    addedAt: capturedAt,
    ...facts,
  };
}

async function freeze(folder) {
  const ports = storagePorts(path.join(folder, 'library'));
  if (fs.existsSync(ports.root)) throw new Error(`Format ${FORMAT} is frozen already.`);
  ports.now = () => new Date('2025-05-01T12:00:00Z');
  const library = await openLibrary(ports, () => undefined);
  const app = { library, ports };

  const kitchen = await addProject(app, 'Kitchen Remodel', {
    photos: [
      await shot('2025-03-10T09:00:00Z', { note: 'Crack by the façade', hdr: true, orientation: 90 }),
      await shot('2025-04-11T10:00:00Z', { manual: { iso: 200, shutterSec: 0.008, evBias: 0 } }),
    ],
  });
  const [cracked] = kitchen.items;
  await library.items.saveEdit(cracked.id, {
    edit: EDIT,
    drawing: editDrawing(cracked, EDIT, ports.images.measureText),
  });
  await addVideo(app, kitchen.id, { capturedAt: '2025-04-12T11:00:00Z' });

  const receipts = await addProject(app, 'Receipts', {
    photos: [
      await shot('2025-03-15T12:00:00Z', { amount: { minor: 1250, currency: 'EUR' } }),
      await shot('2025-04-05T12:00:00Z', {
        amount: { minor: -300, currency: 'EUR' },
        filedAt: '2025-03-20T12:00:00Z',
      }),
    ],
  });
  await library.projects.update(receipts.id, { archived: true, color: '#009E5D' });
  await addProject(app, 'Личное', {
    locked: true,
    photos: [await shot('2024-12-24T18:00:00Z', { note: 'Gift' })],
  });

  await library.settings.update({ sortOrder: 'name', currency: 'EUR' });
  await library.entitlement.update({ plan: 'premium', source: 'purchase', userId: 'u_test1' });
  fs.writeFileSync(path.join(folder, 'library.json'), JSON.stringify(await contents(library), null, 2));
  await library.close();
}

void freeze(path.join(__dirname, String(FORMAT)));
