import { autorun, when } from 'mobx';
import { PLAIN_CAMERA } from '../../../test/standIns/camera';
import { addProject, clip, jpeg } from '../../../test/support/seed';
import { testPorts } from '../../../test/support/testPorts';
import { openLibrary } from '../../library/openLibrary';
import { createStores } from '../createStores';

test('a photo and a clip pass through their states in order, also when the camera is lost', async () => {
  const ports = testPorts();
  const persist = jest.spyOn(ports.files, 'requestPersistence');
  const library = await openLibrary(ports, () => undefined);
  const { capture, projects } = createStores(ports, library);
  const states = [];
  const stops = [capture.start(), capture.viewfinder.show(), autorun(() => states.push(capture.status))];
  capture.aimAt((await addProject({ library, ports }, 'Deck')).id);
  capture.viewfinder.connect({
    abilities: { ...PLAIN_CAMERA, zoom: null, evBias: null },
    async takePhoto({ filePath }) {
      await ports.files.write(filePath, await jpeg());
      return { width: 60, height: 80, hdr: false };
    },
    async startRecording({ filePath }) {
      await ports.files.write(filePath, await clip());
      const recording = { hasAudio: true };
      return Object.assign(recording, { finished: new Promise((resolve) => (recording.stop = resolve)) });
    },
  });

  for (const mode of ['photo', 'video']) {
    capture.controls.choose({ mode });
    await when(() => capture.canShoot);
    capture.pressShutter();
    if (mode === 'video') capture.viewfinder.connect(null);
    await when(() => capture.status === 'idle');
  }
  const { itemCount } = projects;
  stops.forEach((stop) => stop());
  await library.close();

  expect(states).toEqual(['idle', 'capturing', 'saving', 'idle', 'recording', 'saving', 'idle']);
  expect(itemCount).toBe(2);
  expect(persist).toHaveBeenCalledTimes(1);
});
