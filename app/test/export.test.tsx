import { PDFDocument } from '@cantoo/pdf-lib';
import { configure, waitFor } from '@testing-library/react-native';
import { when } from 'mobx';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { readCsv, readZip } from '../../e2e/support/readers';
import { resizedPhoto } from '../src/domain/drawing';
import { DiskFullError } from '../src/domain/errors';
import { openLibrary } from '../src/library/openLibrary';
import { createStores } from '../src/stores/createStores';
import { filesUnder } from './standIns/nodeFiles';
import { addProject, jpeg } from './support/seed';
import { testPorts } from './support/testPorts';

configure({ asyncUtilTimeout: 10_000 });

const OPTIONS = { format: 'zip', delivery: 'share', stamp: false, photosPerPage: 2, withCsv: false };
const at = (month, day) => new Date(2025, month - 1, day, 14, 3, 23).toISOString();
const usd = (minor) => ({ minor, currency: 'USD' });

let ports, library, stores, items, selection;

async function open(photos, { name = 'Kitchen Remodel', locked = false } = {}) {
  ports = testPorts();
  library = await openLibrary(ports, () => undefined);
  await library.recovered;
  const project = await addProject({ library, ports }, name, { photos, locked });
  stores = createStores(ports, library);
  items = project.items;
  selection = { projectId: project.id, ids: items.map(({ id }) => id).reverse() };
}

const stored = (file) => path.join(ports.root, file);
const lastSent = () => ports.share.sent.at(-1);
const notice = () => stores.notices.current?.message;

async function exported(options, what = selection) {
  await stores.exports.export(what, { ...OPTIONS, ...options });
  expect(notice()).toBeUndefined();
  return lastSent()[0];
}

afterEach(async () => {
  await library.close();
  expect(filesUnder(stored('scratch'))).toEqual([]);
});

test('a selection goes to the share sheet once, under readable names and without a location', async () => {
  const bytes = await sharp(await jpeg())
    .withExif({ IFD3: { GPSMapDatum: 'Secretville' } })
    .toBuffer();
  await open([{ capturedAt: at(3, 8), bytes }, { capturedAt: at(3, 9) }, { capturedAt: at(3, 9) }]);

  await Promise.all([stores.exports.share(selection), stores.exports.share(selection)]);

  expect(ports.share.sent).toHaveLength(1);
  expect(lastSent().map(({ name }) => name)).toEqual([
    '2025-03-08 14.03.23.jpg',
    '2025-03-09 14.03.23.jpg',
    '2025-03-09 14.03.23 (2).jpg',
  ]);
  expect(lastSent()[0].bytes.includes('Secretville')).toBe(false);
  expect(fs.readFileSync(stored(items[0].filePath)).includes('Secretville')).toBe(true);
});

test('copies kept for a late reader go at the start, when they are old and when anything is deleted', async () => {
  await open(1);
  const sweep = jest.spyOn(ports.share, 'sweep');
  const stop = stores.exports.start();
  await stores.exports.share(selection);
  ports.lifecycle.enter('background', 'active');
  await stores.exports.share(selection);
  expect(sweep).toHaveBeenCalledTimes(1);
  ports.now = () => new Date(Date.now() + 11 * 60_000);
  ports.lifecycle.enter('background', 'active');
  await waitFor(() => expect(sweep).toHaveBeenCalledTimes(2));
  await library.items.remove(selection);
  await waitFor(() => expect(sweep).toHaveBeenCalledTimes(3));
  stop();
});

test('while the share sheet is open, a repeat is ignored, and another share and a sweep wait', async () => {
  await open(2);
  const [one, other] = selection.ids.map((id) => ({ ...selection, ids: [id] }));
  const stop = stores.exports.start();
  let closeSheet;
  const send = jest
    .spyOn(ports.share, 'send')
    .mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
  const sharing = stores.exports.share(one);
  await waitFor(() => expect(send).toHaveBeenCalled());
  const sweep = jest.spyOn(ports.share, 'sweep');

  await stores.exports.share(one);
  const exporting = stores.exports.export(one, OPTIONS);
  await waitFor(() => expect(filesUnder(stored('scratch'))).toHaveLength(2));
  await when(() => stores.jobs.running.length === 0);
  await library.items.remove(other);
  expect([send.mock.calls.length, sweep.mock.calls.length]).toEqual([1, 0]);

  closeSheet();
  await Promise.all([sharing, exporting]);
  await waitFor(() => expect([send.mock.calls.length, sweep.mock.calls.length]).toEqual([2, 1]));
  stop();
});

test.each([
  ['cancelled', 0],
  ['passed', 1],
])('files that are ready after the project has relocked need authentication: %s', async (answer, sent) => {
  await open(1, { locked: true });
  await library.locks.unlock([selection.projectId], 'Open');
  ports.deviceLock.answer = answer;
  const { create } = ports.files;
  ports.files.create = (file) => create(file).finally(() => library.locks.relock([selection.projectId]));
  await stores.exports.share(selection);
  expect(ports.share.sent).toHaveLength(sent);
  expect(stores.locks.isClosed(selection.projectId)).toBe(true);
});

test("a ZIP's CSV names no file that was left out, and an empty ZIP is not made", async () => {
  await open(2);
  fs.rmSync(stored(items[0].filePath));
  const [photo, csv] = await readZip((await exported({ withCsv: true })).bytes);
  expect(readCsv(csv.buffer).map(({ File }) => File)).toEqual(['', photo.name]);
  fs.rmSync(stored(items[1].filePath));
  await stores.exports.export(selection, OPTIONS);
  expect(notice()).toMatch(/^Nothing was exported/);
  expect(ports.share.sent).toHaveLength(1);
});

test('an HDR capture leaves with its gain map', async () => {
  const bytes = Buffer.concat([await jpeg(), await jpeg()]);
  await open([{ bytes, hdr: true }]);
  await stores.exports.share(selection);
  expect(lastSent()[0].bytes).toEqual(bytes);
});

test('a drawing is shared as a JPEG under a safe name', async () => {
  await open(1);
  await stores.exports.shareDrawing(
    resizedPhoto(items[0].filePath, { width: 30, height: 40 }),
    'Before/after',
    [],
  );
  expect(lastSent()[0].name).toBe('Before-after.jpg');
  expect(await sharp(lastSent()[0].bytes).metadata()).toMatchObject({ format: 'jpeg', width: 30 });
});

test('what was cropped away leaves in no share or ZIP, and only a stamp changes the rest', async () => {
  const white = sharp({ create: { width: 400, height: 400, channels: 3, background: 'white' } });
  await open([{ bytes: await white.extend({ right: 400, background: 'black' }).jpeg().toBuffer() }]);
  await library.items.saveEdit(items[0].id, {
    edit: { turns: 0, crop: { x: 0, y: 0, width: 0.45, height: 1 }, marks: [] },
    drawing: { ...resizedPhoto(items[0].filePath, items[0]), width: 360 },
  });
  const zipped = async (stamp) => (await readZip((await exported({ stamp })).bytes))[0].buffer;
  const darkRows = async (bytes) => {
    const { data, info } = await sharp(bytes).greyscale().raw().toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 360, height: 400 });
    const first = data.findIndex((level) => level < 200);
    return first < 0 ? 0 : 400 - Math.floor(first / 360);
  };

  await stores.exports.share(selection);
  expect(await darkRows(lastSent()[0].bytes)).toBe(0);
  expect(await darkRows(await zipped(false))).toBe(0);
  expect(await darkRows(await zipped(true))).toBeCloseTo(40, -1);
});

test("the CSV's rows name the files in the ZIP, with exact amounts and true times", async () => {
  const receipts = [
    { capturedAt: at(4, 2), filedAt: at(3, 30), amount: usd(123456), note: 'Café, "Zoë"' },
    { capturedAt: at(4, 1), amount: usd(-1010), note: '=1+1' },
    { capturedAt: at(4, 3), amount: { minor: 500, currency: 'JPY' } },
    { capturedAt: at(4, 4) },
    { capturedAt: at(4, 4) },
  ];
  await open(receipts, { name: '12/B: Кухня' });

  const csv = await exported({ format: 'csv' });
  const entries = await readZip((await exported({ withCsv: true })).bytes);

  const rows = readCsv(csv.bytes);
  expect(entries.map(({ name }) => name)).toEqual([...rows.map(({ File }) => File), '12-B- Кухня.csv']);
  expect(entries.at(-1).buffer.equals(csv.bytes)).toBe(true);
  expect(entries[0].modifiedAt.toISOString()).toBe(at(4, 2));
  expect(rows.slice(0, 4).map(Object.values)).toEqual([
    [
      '12-B- Кухня/2025-03-30 14.03.23.jpg',
      '2025-03-30',
      '1234.56',
      'USD',
      'Café, "Zoë"',
      '2025-04-02 14:03:23',
    ],
    ['12-B- Кухня/2025-04-01 14.03.23.jpg', '2025-04-01', '-10.10', 'USD', "'=1+1", '2025-04-01 14:03:23'],
    ['12-B- Кухня/2025-04-03 14.03.23.jpg', '2025-04-03', '500', 'JPY', '', '2025-04-03 14:03:23'],
    ['12-B- Кухня/2025-04-04 14.03.23.jpg', '2025-04-04', '', '', '', '2025-04-04 14:03:23'],
  ]);
});

test("a report is made with what a phone's JavaScript has, and part of a project is named by its month", async () => {
  await open([
    { capturedAt: at(3, 1), note: 'Кухня 台所 🔧', amount: usd(5) },
    { capturedAt: at(3, 2) },
    { capturedAt: at(4, 1) },
  ]);
  const report = await exported(
    { format: 'pdf', photosPerPage: 1 },
    { ...selection, ids: selection.ids.slice(1) },
  );
  expect(report).toMatchObject({ name: 'Kitchen Remodel 2025-03.pdf', mimeType: 'application/pdf' });
  expect((await PDFDocument.load(new Uint8Array(report.bytes))).getPageCount()).toBe(2);
});

test.each(['zip', 'pdf'])('a missing file is named, and the %s is made of the rest', async (format) => {
  await open(2);
  fs.rmSync(stored(items[0].filePath));
  expect((await exported({ format })).name).toBe(`Kitchen Remodel.${format}`);
  expect(stores.dialogs.waiting).toMatchObject([
    {
      title: '1 item left out',
      lines: [expect.stringMatching(/^2025-03-10 09.00.00.jpg: Its file is missing/)],
    },
  ]);
});

test.each([
  [true, 2],
  [false, 1],
])('a file that may keep its location waits for an answer: %s sends %i', async (answer, count) => {
  await open(2);
  fs.writeFileSync(stored(items[1].filePath), 'of no known layout');
  const sharing = stores.exports.share(selection);
  await when(() => stores.dialogs.waiting.length > 0);
  expect(stores.dialogs.waiting[0].message).toMatch(/^2025-03-10 09.01.00.jpg may say where it was taken/);
  expect(ports.share.sent).toEqual([]);
  stores.dialogs.answer(stores.dialogs.waiting[0], answer);
  await sharing;
  expect(lastSent()).toHaveLength(count);
});

describe.each([
  ['zip', 'save'],
  ['zip', 'share'],
  ['pdf', 'save'],
])('a %s to %s leaves nothing behind', (format, delivery) => {
  test.each([
    ['cancelling', () => stores.jobs.running[0].cancel(), undefined],
    ['a full disk', () => Promise.reject(new DiskFullError()), new DiskFullError().message],
  ])('after %s', async (_, interrupt, message) => {
    await open(3);
    const { paint } = ports.images;
    let painted = 0;
    ports.images.paint = (...request) => paint(...request).then(() => ++painted === 2 && interrupt());

    await stores.exports.export(selection, { ...OPTIONS, format, delivery, stamp: true });

    expect(notice()).toBe(message);
    expect(ports.share.sent).toEqual([]);
    expect(ports.pickers.saved.map((file) => fs.existsSync(file.path))).toEqual(
      delivery === 'save' ? [false] : [],
    );
  });
});

test('nothing leaves a locked project, but an export that was authorised finishes', async () => {
  await open(2, { locked: true });
  library.locks.relock([selection.projectId]);
  await stores.exports.share(selection);
  await stores.exports.export(selection, { ...OPTIONS, format: 'csv', delivery: 'save' });
  expect([ports.share.sent, ports.pickers.saved, notice()]).toEqual([
    [],
    [],
    expect.stringMatching(/is locked/),
  ]);

  await library.locks.unlock([selection.projectId], 'Export');
  const { pickDestination } = ports.pickers;
  ports.pickers.pickDestination = (...request) =>
    pickDestination(...request).finally(() => library.locks.relock([selection.projectId]));
  await stores.exports.export(selection, { ...OPTIONS, delivery: 'save' });
  expect(notice()).toBe('Export saved');
  expect(await readZip(fs.readFileSync(ports.pickers.saved[0].path))).toHaveLength(2);
});

test('past a limit it refuses, with a way forward', async () => {
  await open(1);
  const many = (length) => ({ ...selection, ids: Array.from({ length }, (_, index) => `${index}`) });
  await stores.exports.share(many(501));
  expect(notice()).toMatch(/up to 500 items.*export a ZIP/);
  await stores.exports.export(many(1001), { ...OPTIONS, format: 'pdf' });
  expect(notice()).toMatch(/up to 1,000 items.*Select a month/);
  ports.files.free = 10;
  await stores.exports.share(selection);
  expect(notice()).toMatch(/no room for the 0.1 MB of copies/);
  expect(ports.share.sent).toEqual([]);
});
