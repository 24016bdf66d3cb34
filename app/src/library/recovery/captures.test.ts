import { current } from '../../../test/support/contents';
import { addPhoto, addVideo, clip, jpeg } from '../../../test/support/seed';
import { DiskFullError, UnreadableMediaError } from '../../domain/errors';
import { app, kitchen, overview, restartGuarded, secret, shoot } from '../../../test/support/recovering';

test('a stop between file and row leaves the shot in its project, with its time', async () => {
  const bytes = await jpeg();
  const { id, capturedAt, filePath } = await shoot(kitchen, bytes);
  await app.ports.files.write(`${filePath}.0.frame`, bytes);

  expect(await app.restart()).toEqual([expect.stringMatching(/^Saved 1 capture in Kitchen /)]);
  const item = await app.library.items.get(id);
  expect(item).toMatchObject({ projectId: kitchen.id, capturedAt, width: 60, height: 80 });
  expect(app.read(item.filePath).equals(bytes)).toBe(true);
  expect(app.files().filter((file) => file.startsWith('pending'))).toEqual([]);
});

test('a cut-off clip is kept for as long as it plays', async () => {
  const whole = await clip({ seconds: 6, fragmented: true });
  const { id } = await shoot(kitchen, whole.subarray(0, whole.length * 0.6), 'mp4');
  await app.restart();
  const { durationSec } = await app.library.items.get(id);
  expect(durationSec).toBeGreaterThan(1);
  expect(durationSec).toBeLessThan(5);
});

test('a half-written photo or unplayable clip is set aside once, and counted until it is removed', async () => {
  const [photo, video] = [await jpeg(), await clip()];
  const [files, bytesUsed] = [app.files(), current(app.library.bytesUsed$)];
  await shoot(kitchen, photo.subarray(0, -10));
  await shoot(kitchen, video.subarray(0, 900), 'mp4');

  expect(await app.restart()).toEqual([
    expect.stringMatching(/^Could not open 2 cut-off or damaged files in Kitchen/),
  ]);
  expect(await app.restart()).toEqual([]);
  expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 1']);
  const bytes = photo.length - 10 + 900;
  expect([...app.library.unreadableBytes()]).toEqual([[kitchen.id, bytes]]);
  expect(current(app.library.bytesUsed$)).toBe(bytesUsed + bytes);
  await app.library.removeUnreadable([kitchen.id]);
  expect([app.files(), current(app.library.bytesUsed$)]).toEqual([files, bytesUsed]);
});

test('a recorded clip that gives no thumbnail is kept, and an imported one refused', async () => {
  jest.spyOn(app.ports.images, 'thumbnail').mockRejectedValue(new UnreadableMediaError());
  expect(await addVideo(app, kitchen.id, { origin: 'capture' })).toMatchObject({
    width: 1920,
    durationSec: 2,
  });
  await expect(addVideo(app, kitchen.id)).rejects.toThrow(UnreadableMediaError);
});

test('a shot whose project was deleted meanwhile gets a project with the same lock', async () => {
  const shots = [await shoot(kitchen, await jpeg()), await shoot(secret, await jpeg())];
  await app.library.locks.unlock([secret.id], 'Delete');
  for (const staged of shots) {
    await app.library.projects.remove(staged.projectId);
    await app.library.intake.add(staged, await app.library.intake.inspect(staged));
  }
  expect(await overview()).toEqual(['Recovered (2) (locked): 1', 'Recovered: 1']);
});

test('a save that is under way when the app closes is finished first', async () => {
  const saved = app.library.intake.add(await shoot(secret, await jpeg()), { width: 60, height: 80 });
  expect(await app.restart()).toEqual([]);
  expect(await saved).toMatchObject({ projectId: secret.id });
  expect(await overview()).toEqual(['Kitchen: 2', 'Secret (locked): 2']);
});

test('a row that is saved although the database reports a failure keeps its file', async () => {
  await restartGuarded(async (statement, run) => {
    if (!statement.startsWith('INSERT')) return;
    await run();
    throw new Error('disk I/O error');
  });
  await addPhoto(app, kitchen.id, { origin: 'capture' });
  expect(await app.check()).toEqual([]);
});

test('on a full disk a capture fails, says why and leaves no file, and deleting still works', async () => {
  const files = app.files();
  const isFull = () => app.files().length >= files.length;
  await restartGuarded((statement) => {
    if (statement.startsWith('INSERT') && isFull()) throw new Error('disk I/O error');
  });
  const staged = await shoot(kitchen, await jpeg());
  jest.spyOn(app.ports.files, 'write').mockRejectedValue(new DiskFullError());

  await expect(app.library.intake.add(staged, { width: 60, height: 80 })).rejects.toThrow(DiskFullError);
  expect(app.files()).toEqual(files);
  await app.library.projects.remove(kitchen.id);
  expect(await overview()).toEqual(['Secret (locked): 1']);
});
