import sharp from 'sharp';
import { filesUnder } from '../../../test/standIns/nodeFiles';
import { pickedFile } from '../../../test/standIns/pickers';
import { contentsOf, newInstall, unwatched } from '../../../test/support/backups';
import { noise, sha256, withFlippedBit } from '../../../test/support/bytes';
import { addProject, clip, jpeg } from '../../../test/support/seed';
import { importFiles } from './importFiles';

const SHOT = {
  DateTimeOriginal: '2021:03:04 15:06:07',
  SubSecTimeOriginal: '25',
  OffsetTimeOriginal: '+05:30',
};
const SHOT_AT = '2021-03-04T09:36:07.250Z';
const MODIFIED = '2020-01-02T00:00:00.000Z';

const picture = (format, IFD2 = {}, side = 32) =>
  sharp(noise(side * side * 3), { raw: { width: side, height: side, channels: 3 } })
    .withExif({ IFD2 })
    .toFormat(format, { lossless: true })
    .toBuffer();

async function newProject() {
  const app = await newInstall();
  const {
    ports,
    library: { intake },
  } = app;
  const { id: projectId } = await addProject(app, 'Site');
  const target = { ports, intake, projectId, findBySize: intake.findBySize(projectId) };
  const picked = (file, index) =>
    file.open ? file : pickedFile(ports.files, { name: `${index}.jpg`, ...file });
  return {
    ports,
    bring: (files, work = unwatched) => importFiles(target, files.map(picked), work),
    items: async () => (await contentsOf(app)).Site.items,
    pictures: () => filesUnder(ports.root).filter((file) => /\.(jpg|png|webp|heic|mp4)$/.test(file)),
  };
}

/** The item that each file became. */
async function imported(files) {
  const project = await newProject();
  expect(await project.bring(files)).toEqual({ added: files.length, duplicates: 0, refused: [] });
  const items = await project.items();
  return files.map(({ bytes }) => items.find(({ hashes }) => hashes[0] === sha256(bytes)));
}

test('a file comes in unchanged, as what it really is, under the time it was shot', async () => {
  const items = await imported([
    { name: 'a.PNG', bytes: await picture('jpeg', SHOT) },
    { name: 'b.MOV', bytes: await picture('png', SHOT) },
    { name: 'tags after a large picture', bytes: await picture('webp', SHOT, 400) },
    { name: 'd.jpg', bytes: await clip({ rotation: 90, date: new Date(MODIFIED) }) },
    {
      name: 'motion photo.jpg',
      bytes: Buffer.concat([await picture('jpeg', SHOT), Buffer.alloc(600_000, 7)]),
    },
  ]);
  expect(items.map(({ filePath }) => filePath.split('.')[1])).toEqual(['jpg', 'png', 'webp', 'mp4', 'jpg']);
  expect(items.map(({ filedAt }) => filedAt)).toEqual([SHOT_AT, SHOT_AT, SHOT_AT, MODIFIED, SHOT_AT]);
  expect(items[3]).toMatchObject({ kind: 'video', width: 1080, height: 1920, durationSec: 2 });
});

test("without a believable tag, the date is the name's and then the file's", async () => {
  const dated = async (IFD2, name) => ({ name, modifiedAt: MODIFIED, bytes: await picture('jpeg', IFD2) });
  const items = await imported([
    await dated(
      { DateTimeOriginal: '0000:00:00 00:00:00', DateTimeDigitized: '2019:05:06 07:08:09' },
      'a.jpg',
    ),
    await dated({ DateTimeOriginal: '    :  :     :  :  ' }, 'IMG-20180203-WA0001.jpg'),
    await dated({ DateTimeOriginal: '2099:01:01 00:00:00' }, 'IMG_2041.jpg'),
  ]);
  expect(items.map(({ capturedAt }) => capturedAt)).toEqual([
    new Date(2019, 4, 6, 7, 8, 9).toISOString(),
    new Date(2018, 1, 3, 12).toISOString(),
    MODIFIED,
  ]);
});

test('the same bytes are skipped, in one pick or a later one, and other bytes of that size are not', async () => {
  const project = await newProject();
  const bytes = Buffer.concat([await jpeg(), noise(8)]);
  const other = withFlippedBit(bytes, bytes.length - 1);
  expect(await project.bring([{ bytes }, { bytes }, { bytes: other }])).toMatchObject({
    added: 2,
    duplicates: 1,
  });
  expect(await project.bring([{ bytes: other }])).toMatchObject({ added: 0, duplicates: 1 });
  expect(await project.items()).toHaveLength(2);
});

test('each file that cannot come in is named with its reason, leaves nothing, and stops no other', async () => {
  const project = await newProject();
  const cut = async (whole) => (await whole).subarray(0, -40);
  const vast = await picture('png');
  vast.writeUint32BE(20_000, 16);
  vast.writeUint32BE(20_000, 20);
  const cases = [
    ['empty', Buffer.alloc(0)],
    ['not a JPEG, PNG', Buffer.from('%PDF-1.7')],
    ['not a JPEG, PNG', await picture('avif')],
    ['cut off', await cut(picture('jpeg'))],
    ['cut off', await cut(picture('png'))],
    ['cut off', await cut(picture('webp'))],
    ['cut off', await cut(clip())],
    ['cut off', Buffer.from('1a45dfa380185380674100', 'hex')],
    ['damaged, or this device cannot read', Buffer.from('ffd8ffdb00040000ffd9', 'hex')],
    ['over the limit of 250 megapixels', vast],
  ];
  const heavy = pickedFile(project.ports.files, { name: 'heavy.jpg', bytes: await jpeg() });
  const files = [
    ...cases.map(([, bytes]) => ({ bytes })),
    { ...heavy, open: async () => ({ ...(await heavy.open()), size: 250_000_001 }) },
    { bytes: await jpeg() },
  ];
  expect(await project.bring(files)).toEqual({
    added: 1,
    duplicates: 0,
    refused: [
      ...cases.map(([reason], index) => ({ name: `${index}.jpg`, reason: expect.stringContaining(reason) })),
      { name: 'heavy.jpg', reason: 'It is over the limit of 250 MB for a photo.' },
    ],
  });
  expect(project.pictures()).toHaveLength(2);

  project.ports.files.free = 50e6;
  expect((await project.bring([{ bytes: await jpeg() }])).refused[0].reason).toMatch('out of space');
});

test('cancelling keeps what is in and leaves nothing half made', async () => {
  const project = await newProject();
  const files = [];
  while (files.length < 30) files.push({ bytes: await jpeg() });
  const control = new AbortController();
  const work = { signal: control.signal, progress: () => control.abort() };
  await expect(project.bring(files, work)).rejects.toMatchObject({ name: 'AbortError' });
  const { length } = await project.items();
  expect([length > 0, length < 30, project.pictures().length]).toEqual([true, true, 2 * length]);
});
