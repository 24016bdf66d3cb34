import { bytesOf, describeOn, EVERYTHING, PHONES, textOf } from './subjects';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { DiskFullError } from '../../src/domain/errors';
import { filesUnder } from '../standIns/nodeFiles';
import { phone } from './doubles/phone';

describeOn(EVERYTHING, 'Files', (device) => {
  const write = (path, text = path) => device.files.write(path, bytesOf(text));
  const read = (path) => textOf(device.stored(path));

  test.each(['a/b/c.jpg', 'Кухня [1] | 50% #2?/台所 ^.jpg'])(
    'writes, replaces, sizes and addresses %s',
    async (path) => {
      await write(path, 'a longer text');
      await device.files.write(path, bytesOf('>short<').subarray(1, -1));
      expect(read(path)).toBe('short');
      expect(await device.files.size(path)).toBe(5);
      expect(fs.readFileSync(fileURLToPath((await device.files.url(path)).uri), 'utf8')).toBe('short');
    },
  );

  test('tells an empty file from a missing one or a folder', async () => {
    const { files } = device;
    await write('folder/empty', '');
    expect(await Promise.all(['folder/empty', 'folder', 'missing'].map(files.size))).toEqual([0, null, null]);
    expect(await files.url('missing')).toBeNull();
    await expect(files.open('missing')).rejects.toThrow();
  });

  test('reads at any offset, several at once, and stops at the end', async () => {
    await write('digits', '0123456789');
    const source = await device.files.open('digits');
    const parts = await Promise.all([6, 0, 8, 10, 99].map((offset) => source.read(offset, 3)));
    source.close();
    expect([source.size, ...parts.map(textOf)]).toEqual([10, '678', '012', '89', '', '']);
  });

  test('a sink stores each write at once, lets the bytes be reused, and leaves nothing if aborted', async () => {
    const sink = await device.files.create('new/clip');
    const bytes = bytesOf('ab');
    await sink.write(bytes);
    await sink.write(bytes.reverse());
    expect(read('new/clip')).toBe('abba');
    await sink.abort();
    expect(filesUnder(device.root)).toEqual([]);
  });

  test('moves into new folders, but never over a file or from nowhere', async () => {
    await Promise.all([write('one'), write('two')]);
    await device.files.move('one', 'deep/down/one');
    await expect(device.files.move('two', 'deep/down/one')).rejects.toThrow();
    await expect(device.files.move('one', 'three')).rejects.toThrow();
    expect(filesUnder(device.root).map((path) => [path, read(path)])).toEqual([
      ['deep/down/one', 'one'],
      ['two', 'two'],
    ]);
  });

  test('lists and removes files and folders, present or not', async () => {
    const { files } = device;
    await Promise.all([write('a/file'), write('a/folder/inner'), write('b'), write('kept')]);
    expect(new Set(await files.list('a'))).toEqual(
      new Set([
        { name: 'file', isFolder: false },
        { name: 'folder', isFolder: true },
      ]),
    );
    await Promise.all(['a', 'b', 'b', 'missing'].map(files.remove));
    expect(await files.list('a')).toEqual([]);
    expect(filesUnder(device.root)).toEqual(['kept']);
  });
});

describeOn(PHONES, 'Files', (device) => {
  test('names a full disk, whether or not the system gives the reason', async () => {
    const sink = await device.files.create('clip');
    phone.freeBytes = 0;
    expect(await device.files.freeBytes()).toBe(0);
    await expect(sink.write(bytesOf('a'))).rejects.toThrow(DiskFullError);
    await expect(device.files.write('photo', bytesOf('a'))).rejects.toThrow(DiskFullError);
    await sink.abort();
  });

  test('does not call a file removed that is still there', async () => {
    await device.files.write('photo', bytesOf('a'));
    phone.readOnly = true;
    await expect(device.files.remove('photo')).rejects.toThrow('Could not remove photo');
  });
});
