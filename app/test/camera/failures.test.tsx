import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import path from 'node:path';
import { UnreadableMediaError } from '../../src/domain/errors';
import { filesUnder } from '../standIns/nodeFiles';
import { enterPhase, find, launch, pass, press } from '../support/launch';
import { mediaFiles } from '../support/looking';
import {
  holds,
  openCamera,
  record,
  refuse,
  rowsOf,
  settled,
  shoot,
  startRecording,
  tampering,
} from '../support/shooting';

const MB = 1e6;

const never = () => new Promise(() => undefined);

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
