import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { UnreadableMediaError } from '../src/domain/errors';
import { filesUnder } from './standIns/nodeFiles';
import { enterPhase, find, launch, press, type } from './support/launch';
import { gone, pictures } from './support/looking';
import { endPremium, makeEndingPremium, makePremium } from './support/premium';
import { clip } from './support/seed';
import { holds, openCamera, record, rowsOf, settled, shoot, startRecording } from './support/shooting';

const MB = 1e6;

const mediaFiles = ({ root }) => filesUnder(root).filter((file) => /\.(jpg|mp4)$/.test(file));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const refuse = () => Promise.reject(new Error('Refused'));
const never = () => new Promise(() => undefined);

const tampering =
  (change) =>
  ({ ports }) => {
    ports.camera.tamper = (session) => ({ ...session, ...change(session, ports) });
  };

async function nudge(name, steps) {
  const nativeEvent = { actionName: steps > 0 ? 'increment' : 'decrement' };
  const slider = await screen.findByRole('adjustable', { name });
  for (let step = 0; step < Math.abs(steps); step++)
    await fireEvent(slider, 'accessibilityAction', { nativeEvent });
}

/** Makes every write wait, until the function that this returns is called. */
function holdWrites({ files }) {
  const { write } = files;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  files.write = (...what) => released.then(() => write(...what));
  return () => act(async () => release());
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('acceptance', () => {
  test('Photo stays out of the gallery', async () => {
    const { ports, project } = await openCamera();
    await press('Take photo');
    await screen.findByText('Saved to Receipts');
    await press('Close camera');
    await find(/^Receipts, 1 item/);
    const [{ id, thumbPath }] = await rowsOf(ports, project);
    expect(mediaFiles(ports)).toEqual([`media/${project.id}/${id}.jpg`, thumbPath]);
  });

  test('Portrait orientation', async () => {
    const { ports, project, camera } = await openCamera();
    await shoot();
    await press('Last capture');
    const viewed = JSON.stringify((await screen.findByTestId('media-shown')).props.source);
    await press('Close');
    await find('Take photo');
    await waitFor(() => expect(camera.running).toHaveLength(1));
    await act(() => camera.running[0].onOrientation(90));
    await shoot();
    const [upright, turned] = await rowsOf(ports, project);
    expect(viewed).toContain(upright.filePath);
    expect(upright.height).toBeGreaterThan(upright.width);
    expect([upright.orientation, turned.orientation]).toEqual([0, 90]);
  });

  test('Video capture', async () => {
    let time = Date.now();
    const { ports, project } = await openCamera({
      prepare: ({ ports }) => (ports.now = () => new Date(time)),
    });
    await startRecording();
    time += 5000;
    await screen.findByText('0:05');
    expect(screen.queryByRole('button', { name: 'Project: Receipts' })).toBeNull();
    await press('Stop recording');
    await settled();
    expect(await find('4K')).toHaveProp('accessibilityHint', 'Locked. Opens Upgrade.');
    expect(await rowsOf(ports, project)).toMatchObject([
      { kind: 'video', durationSec: expect.closeTo(5), resolution: '1080p' },
    ]);
  });

  test('Premium unlocks: HDR, 4K and the manual sliders', async () => {
    const { ports, project } = await openCamera({ prepare: makePremium });
    await press('HDR');
    await shoot();
    await press('Manual');
    await nudge('Exposure', -25);
    await screen.findByText('−2.0 EV');
    await shoot();
    await press('ISO');
    await nudge('ISO', 3);
    await press('Shutter');
    await nudge('Shutter', -6);
    await screen.findByText('ISO 400');
    await screen.findByText('1/250');
    await shoot();
    await press('Video');
    await press('4K');
    await record();
    await press('Photo');
    await press('Auto');
    await shoot();

    const fixed = { iso: 400, shutterSec: 1 / 250, evBias: 0 };
    expect(await rowsOf(ports, project)).toMatchObject([
      { hdr: true, manual: null },
      { hdr: true, manual: { iso: null, shutterSec: null, evBias: -2 } },
      { hdr: false, manual: fixed },
      { resolution: '4k', width: 3840, height: 2160, manual: fixed },
      { hdr: false, manual: null },
    ]);
  });

  test('Camera denied', async () => {
    const { ports, camera } = await openCamera({
      prepare: ({ ports }) => (ports.camera.access.camera = false),
    });
    await screen.findByText(/needs the camera/);
    await press('Open Settings');
    expect(camera.settingsOpened).toBe(1);
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();

    camera.access.camera = true;
    await enterPhase(ports, 'background', 'active');
    await screen.findByRole('button', { name: 'Take photo', disabled: false });
  });
});

describe('choosing the project', () => {
  test('with none, the shutter is disabled until one is created', async () => {
    await launch();
    await press('Open camera');
    expect(await find('Take photo')).toBeDisabled();
    await press('Create a project');
    await type('Name', 'Deck');
    await press('Save');
    await press('Take photo');
    await screen.findByText('Saved to Deck');
  });

  test('"always ask" and the default mode are followed', async () => {
    const prepare = ({ library }) => library.settings.update({ projectChoice: 'ask', defaultMode: 'video' });
    const { ports, other } = await openCamera({ prepare });
    await press(/^Other/);
    await press('Start recording');
    await press('Stop recording');
    await holds(ports, other, 1);
  });

  test('on a slow disk, each shot lands where it was aimed, after a switch, the background and closing', async () => {
    const { ports, project, other } = await openCamera();
    const release = holdWrites(ports);
    for (let shot = 0; shot < 3; shot++) await press('Take photo');
    await press('Project: Receipts');
    await press(/^Other/);
    await press('Take photo');
    await enterPhase(ports, 'background');
    await enterPhase(ports, 'active');
    await press('Take photo');
    await press('Close camera');
    await release();
    await holds(ports, project, 3);
    await holds(ports, other, 2);
    await press('Open camera');
    await find('Project: Other');
  });
});

test('shots that are stored in reverse keep the order of their presses', async () => {
  const held = [];
  const { ports, project } = await openCamera({
    prepare: tampering((session) => ({
      takePhoto: (request) =>
        new Promise((finish) => held.push({ request, finish })).then(() => session.takePhoto(request)),
    })),
  });
  for (let shot = 0; shot < 5; shot++) await press('Take photo');
  for (const [stored, { finish }] of held.toReversed().entries()) {
    await act(async () => finish());
    await holds(ports, project, stored + 1);
  }
  expect((await rowsOf(ports, project)).map(({ thumbPath }) => thumbPath)).toEqual(
    held.map(({ request }) => request.thumbPath),
  );
});

describe('failures', () => {
  test('a shot whose row cannot be written leaves no file, and says so', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    let connection;
    const { ports, project } = await openCamera({
      prepare({ ports: { sql } }) {
        const { open } = sql;
        sql.open = async () => (connection = await open());
      },
    });
    await connection.exec('PRAGMA query_only = ON');
    await press('Take photo');
    await screen.findByText("Couldn't save; try again");
    expect(mediaFiles(ports)).toEqual([]);
    await connection.exec('PRAGMA query_only = OFF');
    await shoot();
    await holds(ports, project, 1);
  });

  test.each([
    ['busy', 'The camera is in use'],
    ['missing', 'No camera found'],
  ])('a %s camera is explained, and can be tried again', async (problem, title) => {
    const { camera } = await openCamera({ prepare: ({ ports }) => (ports.camera.problem = problem) });
    await screen.findByText(title);
    camera.problem = null;
    await press('Try again');
    await screen.findByRole('button', { name: 'Take photo', disabled: false });
  });

  test('a draining disk warns, stops the clip in time, then blocks the shutter', async () => {
    const { ports, project } = await openCamera({ prepare: ({ ports }) => (ports.files.free = 199 * MB) });
    await screen.findByText(/Storage is low/);
    await startRecording();
    ports.files.free = 54 * MB;
    await screen.findByText('Recording stopped because storage is almost full. The video so far is saved.');
    await holds(ports, project, 1);
    ports.files.free = 49 * MB;
    await screen.findByText(/Storage is full/);
    expect(await find('Start recording')).toBeDisabled();
  });

  test('a denied microphone gives silent clips, and one notice ever', async () => {
    const { ports, project, camera } = await openCamera({
      prepare: ({ ports }) => (ports.camera.access.microphone = false),
    });
    await startRecording();
    await screen.findByText(/without sound/);
    expect(camera.running[0].setup.audio).toBe(false);
    await press('Stop recording');
    await settled();
    await launch({ ports });
    await press('Open camera');
    await record();
    expect(screen.queryByText(/without sound/)).toBeNull();
    await holds(ports, project, 2);
  });

  test('a busy microphone is mentioned, even after that one notice', async () => {
    const silent = tampering((session) => ({
      startRecording: async (request) => ({ ...(await session.startRecording(request)), hasAudio: false }),
    }));
    await openCamera({
      prepare: (app) => app.library.settings.update({ microphoneNoticeShown: true }).then(() => silent(app)),
    });
    await record();
    await screen.findByText(/microphone is in use/);
  });

  test('the timer never runs without a recording', async () => {
    await openCamera({ prepare: tampering(() => ({ startRecording: refuse })) });
    await press('Video');
    await press('Start recording');
    await screen.findByText("Couldn't start recording; try again");
    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('whatever an interrupted recorder does, playable clips are kept and the user hears of the rest', async () => {
    let behave;
    const { ports, project, camera } = await openCamera({
      prepare: tampering((session) => ({
        async startRecording(request) {
          const recording = await session.startRecording(request);
          return { ...recording, finished: recording.finished.then(() => behave(request.filePath)) };
        },
      })),
    });
    const spoil = (file) => fs.truncateSync(path.join(ports.root, file), 20);
    const withholdDecoder = () =>
      void jest.spyOn(ports.images, 'thumbnail').mockRejectedValueOnce(new UnreadableMediaError());
    const cases = [
      { recorder: () => undefined, seconds: 1, kept: 1, heard: /so far is saved/ },
      { recorder: () => undefined, seconds: 0.9, kept: 1, heard: /under a second/ },
      { recorder: refuse, seconds: 3, kept: 2, heard: /so far is saved/ },
      { recorder: spoil, seconds: 3, kept: 2, heard: /can't be played/ },
      { recorder: never, seconds: 3, kept: 3, heard: /so far is saved/ },
      { recorder: withholdDecoder, seconds: 3, kept: 4, heard: /so far is saved/ },
    ];
    for (const { recorder, seconds, kept, heard } of cases) {
      behave = recorder;
      camera.clipSec = seconds;
      await startRecording();
      if (recorder === never) jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearInterval'] });
      await enterPhase(ports, 'background');
      if (recorder === never) await pass(15_000);
      jest.useRealTimers();
      await enterPhase(ports, 'active');
      await screen.findByText(heard);
      await settled();
      await holds(ports, project, kept);
    }
    expect(await find('Start recording')).toBeEnabled();
    expect(filesUnder(path.join(ports.root, 'pending'))).toEqual([]);
  });

  test('a clip that cannot be read just now is added at the next start', async () => {
    const { ports, project } = await openCamera();
    jest.spyOn(ports.files, 'open').mockImplementationOnce(refuse);
    await record();
    await screen.findByText(/when the app next starts/);
    expect(await rowsOf(ports, project)).toMatchObject([{ kind: 'video' }]);
  });
});

describe('controls for everyone', () => {
  test('flash, zoom, focus, the grid and the torch reach the camera', async () => {
    const { camera } = await openCamera();
    await press('Zoom');
    await press('Flash');
    await act(() =>
      fireGestureHandler(getByGestureTestId('zoom'), [{ scale: 1 }, { scale: 1 }, { scale: 1.5 }]),
    );
    await act(() => fireGestureHandler(getByGestureTestId('focus'), Array(3).fill({ x: 30, y: 40 })));
    await shoot();
    expect(camera.running).toMatchObject([{ flash: 'on', zoom: 3, focus: { x: 30, y: 40 } }]);

    await press('Grid and timer');
    await press('Grid');
    await press('Done');
    await screen.findByTestId('camera-grid');

    await startRecording();
    await press('Flash');
    await waitFor(() => expect(camera.running).toMatchObject([{ torch: true, zoom: 3 }]));
    await press('Stop recording');
    await settled();
  });

  test('the self-timer counts down, and leaving the app cancels it', async () => {
    const { ports, project } = await openCamera();
    await press('Grid and timer');
    await press('3 s');
    await press('Done');
    await press('Take photo');
    await find('Cancel timer');
    await enterPhase(ports, 'background');
    await enterPhase(ports, 'active');
    const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });
    jest.useFakeTimers({ doNotFake: ['setImmediate'] });
    await fireEvent.press(shutter);
    await pass(2000);
    expect(screen.getByRole('timer')).toHaveTextContent('1');
    await pass(1000);
    jest.useRealTimers();
    await settled();
    await holds(ports, project, 1);
  });

  test("a locked project offers only this visit's shots", async () => {
    const { ports } = await openCamera({ photos: 1, locked: true });
    expect(await settled()).toBeDisabled();
    await shoot();
    await press('Last capture');
    await press('Delete');
    await press('Delete');
    await screen.findByRole('button', { name: 'Last capture', disabled: true });

    await press('Take photo');
    await waitFor(() => expect(pictures()).toHaveLength(1));
    await enterPhase(ports, 'inactive');
    expect(pictures()).toHaveLength(0);
    await enterPhase(ports, 'background', 'active');
    expect(await settled()).toBeDisabled();
    expect(pictures()).toHaveLength(0);
    expect(ports.deviceLock.prompts).toBe(0);
  });

  test('"Shoot again" turns the earlier photo with the phone, until it is hidden or its project locks', async () => {
    const { ports } = await openCamera({ photos: 1, locked: true });
    await press('Close camera');
    await press(/^Receipts, /);
    await press(/^Photo, /);
    await press('Shoot again');
    await find('Earlier photo');
    const { width, height } = StyleSheet.flatten((await screen.findByTestId('media-shown')).props.style);
    await act(() => ports.camera.running[0].onOrientation(90));
    expect(screen.getByTestId('media-shown')).toHaveStyle({ width: height, height: width });

    // Android reports its permission prompt as the background.
    jest.spyOn(ports.camera, 'requestAccess').mockImplementationOnce(async () => {
      ports.lifecycle.enter('background', 'active');
      return true;
    });
    await press('Video');
    await press('Earlier photo');
    expect(screen.queryByTestId('media-shown')).toBeNull();
    await press('Earlier photo');
    await enterPhase(ports, 'background', 'active');
    await screen.findByTestId('camera-preview');
    expect(pictures()).toHaveLength(0);
  });
});

describe('Premium', () => {
  test('each locked control opens Upgrade, and the camera rests meanwhile', async () => {
    const { camera } = await openCamera();
    for (const [mode, control] of [
      ['Photo', 'HDR'],
      ['Photo', 'Manual'],
      ['Video', '4K'],
    ]) {
      await press(mode);
      await press(control);
      await find(/^Restore/);
      expect(camera.running).toHaveLength(0);
      await press('Close');
    }
  });

  test('a lapse takes effect with Camera open, and spares the clip under way', async () => {
    const { ports, project, camera } = await openCamera({ prepare: makeEndingPremium });
    await press('HDR');
    await press('Manual');
    await nudge('Exposure', 5);
    await press('Video');
    await press('4K');
    await startRecording();
    const [filming] = camera.running;
    await endPremium(ports);
    await screen.findByText(/Premium has ended/);
    expect(camera.running[0]).toBe(filming);
    await press('Stop recording');
    await record();
    await press('Photo');
    await shoot();
    expect(await rowsOf(ports, project)).toMatchObject([
      { resolution: '4k', manual: { evBias: 0.5 } },
      { resolution: '1080p', manual: null },
      { hdr: false, manual: null },
    ]);
  });

  test('nothing is offered that the chosen camera lacks', async () => {
    const { ports, project } = await openCamera({ prepare: makePremium });
    await press('HDR');
    await press('Video');
    await press('4K');
    await press('Switch camera');
    await gone('4K');
    await record();
    await press('Photo');
    await press('HDR');
    await screen.findByText(/HDR is off/);
    await press('Manual');
    await screen.findByRole('adjustable', { name: 'Exposure' });
    expect(screen.queryByText('ISO')).toBeNull();
    await shoot();
    expect(await rowsOf(ports, project)).toMatchObject([{ resolution: '1080p' }, { hdr: false }]);
  });

  test('a camera that falls short is reported, and the rows say what it did', async () => {
    const fallingShort = tampering((session, { files }) => ({
      setExposure: (exposure) => (exposure ? refuse() : session.setExposure(null)),
      takePhoto: async (request) => ({ ...(await session.takePhoto(request)), hdr: false }),
      async startRecording(request) {
        const recording = await session.startRecording(request);
        await files.write(request.filePath, await clip({ width: 1920, height: 1080 }));
        return recording;
      },
    }));
    const { ports, project } = await openCamera({
      prepare: (app) => makePremium(app).then(() => fallingShort(app)),
    });
    await press('Manual');
    await nudge('Exposure', 1);
    await screen.findByText('The camera refused that setting, so it is back on Auto.');
    await screen.findByText('0.0 EV');
    await press('HDR');
    await press('Take photo');
    await screen.findByText(/it is a plain photo/);
    await press('Video');
    await press('4K');
    await record();
    await screen.findByText("The camera couldn't record 4K, so this video is 1920×1080.");
    expect(await rowsOf(ports, project)).toMatchObject([
      { hdr: false, manual: null },
      { resolution: '1080p' },
    ]);
  });
});
