// Gives each test a small library, and the means to damage it.
import fs from 'node:fs';
import { withCaptureTime } from '../../src/formats/jpegMetadata';
import { contents } from './contents';
import { addProject, jpeg } from './seed';
import { startLibrary } from './startLibrary';

export const SHOT_AT = '2024-05-06T00:00:00.000Z';

export let app, kitchen, secret;

beforeEach(async () => {
  app = await startLibrary();
  const dated = async () => ({
    bytes: withCaptureTime(await jpeg(), new Date(SHOT_AT)),
    capturedAt: SHOT_AT,
  });
  kitchen = await addProject(app, 'Kitchen', { photos: [await dated(), await dated()] });
  secret = await addProject(app, 'Secret', { locked: true, photos: [await dated()] });
});

export const erase = (...paths) => paths.forEach((path) => fs.rmSync(app.at(path), { recursive: true }));
export const overview = async () =>
  (await contents(app.library))
    .map(({ name, locked, items }) => `${name}${locked ? ' (locked)' : ''}: ${items.length}`)
    .sort();

/** A capture that is on disk and has no row. */
export async function shoot(project, bytes, format = 'jpg') {
  const staged = app.library.intake.stage({
    projectId: project.id,
    format,
    capturedAt: '2025-01-02T03:04:05.678Z',
    origin: 'capture',
  });
  await app.ports.files.write(staged.filePath, bytes);
  return staged;
}

/** Restarts on a database whose statements go through `guard` first. */
export async function restartGuarded(guard) {
  const { open } = app.ports.sql;
  jest.spyOn(app.ports.sql, 'open').mockImplementationOnce(async () => {
    const connection = await open();
    return {
      ...connection,
      all: async (statement, parameters) =>
        (await guard(statement, () => connection.all(statement, parameters))) ??
        connection.all(statement, parameters),
    };
  });
  await app.restart();
}
