import { expect } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

/** From Projects: makes a project, and opens Camera on it. */
export async function openCamera(app, name = 'Receipts') {
  await app.createProject(name);
  await app.press('Open camera');
}

/** Runs the action, and reads the one original that it adds. */
export async function captured(app, action: () => Promise<unknown>): Promise<Buffer> {
  const before = (await app.storedMedia()).map(({ path }) => path);
  await action();
  await expect.poll(() => app.storedMedia(), { timeout: 45_000 }).toHaveLength(before.length + 1);
  return app.readStored((await app.storedMedia()).find(({ path }) => !before.includes(path)).path);
}

export const takePhoto = (app) => captured(app, () => app.press('Take photo'));

export async function startRecording(app, untilSeconds: number) {
  await app.press('Start recording');
  await app.page.waitForFunction(
    (seconds) => Number(document.querySelector('[role=timer]')?.textContent.slice(2)) >= seconds,
    untilSeconds,
  );
}

export async function readClip(bytes: Buffer) {
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
  const video = await input.getPrimaryVideoTrack();
  return {
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    seconds: await input.computeDuration(),
    hasAudio: (await input.getPrimaryAudioTrack()) !== null,
  };
}

export async function recordClip(app, seconds: number) {
  await startRecording(app, seconds);
  return readClip(await captured(app, () => app.page.keyboard.press('Space')));
}
