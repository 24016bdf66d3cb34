import { bytesOf, describeOn, EVERYTHING, PHONES, strayFiles, textOf } from './subjects';
import fs from 'node:fs';
import path from 'node:path';
import { DiskFullError } from '../../src/domain/errors';
import { tempFolder } from '../support/tempFolder';
import { phone } from './doubles/phone';

const { signal } = new AbortController();

function usersFile(name) {
  const file = path.join(tempFolder(), name);
  fs.writeFileSync(file, `bytes of ${name}`);
  return file;
}

async function save({ pickers }, text) {
  const sink = await pickers.pickDestination('Backup 2025-03-10.tar.age', 'application/octet-stream');
  await sink.write(bytesOf(text));
  return sink;
}

describeOn(EVERYTHING, 'Pickers', (device) => {
  test('media comes in under its name, byte for byte, and the originals stay', async () => {
    const names = ['IMG 1.HEIC', 'clip.mov', 'of no known kind'];
    const originals = names.map(usersFile);
    device.offer(...originals);
    const picked = await device.pickers.pickMedia();
    expect(picked.map(({ name, size }) => [name, size])).toEqual(
      names.map((name) => [name, name.length + 9]),
    );
    for (const [index, file] of picked.entries()) {
      await file.bringTo(`new/${index}`, signal);
      await file.release();
      expect(device.stored(`new/${index}`)).toEqual(fs.readFileSync(originals[index]));
    }
  });

  test('a picked file is read at any offset, and outlives its release', async () => {
    const original = usersFile('backup.tar');
    device.offer(original);
    const picked = await device.pickers.pickFile();
    const source = await picked.open();
    expect([picked.name, textOf(await source.read(9, 6))]).toEqual(['backup.tar', 'backup']);
    source.close();
    await picked.release();
    expect(fs.existsSync(original)).toBe(true);
  });

  test('a destination is written where the user chose, as it goes, and abort removes it', async () => {
    const sink = await save(device, 'so far');
    expect(device.savedFiles().map((file) => fs.readFileSync(file, 'utf8'))).toEqual(['so far']);
    await sink.abort();
    expect(device.savedFiles()).toEqual([]);
  });

  test('cancelling gives nothing', async () => {
    const { pickers } = device;
    device.cancelSaving();
    expect(await pickers.pickMedia()).toEqual([]);
    expect(await pickers.pickFile()).toBeNull();
    expect(await pickers.pickDestination('a.zip', 'application/zip')).toBeNull();
  });
});

describeOn(PHONES, 'Pickers', (device) => {
  test('a backup is opened in place', async () => {
    device.offer(usersFile('backup.tar'));
    await device.pickers.pickFile();
    expect(strayFiles()).toEqual([]);
  });

  test('an earlier file of the same name is never written over', async () => {
    for (const text of ['first', 'second']) await (await save(device, text)).close();
    expect(device.savedFiles().map((file) => fs.readFileSync(file, 'utf8') + path.extname(file))).toEqual([
      'second.age',
      'first.age',
    ]);
  });

  test('a pick that fails midway says why, and removes its own copies only', async () => {
    device.offer(usersFile('earlier.jpg'));
    const [earlier] = await device.pickers.pickMedia();
    const inUse = strayFiles();
    device.offer(usersFile('good.jpg'), path.join(tempFolder(), 'gone.jpg'));
    await expect(device.pickers.pickMedia()).rejects.toThrow('damaged or could not be downloaded');
    expect(strayFiles()).toEqual(inUse);
    await earlier.release();

    phone.freeBytes = 0;
    device.offer(usersFile('good.jpg'));
    await expect(device.pickers.pickMedia()).rejects.toThrow(DiskFullError);
  });
});
