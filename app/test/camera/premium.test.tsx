import { fireEvent, screen } from '@testing-library/react-native';
import { find, press } from '../support/launch';
import { gone } from '../support/looking';
import { endPremium, makeEndingPremium, makePremium } from '../support/premium';
import { clip } from '../support/seed';
import { openCamera, record, refuse, rowsOf, shoot, startRecording, tampering } from '../support/shooting';

async function nudge(name, steps) {
  const nativeEvent = { actionName: steps > 0 ? 'increment' : 'decrement' };
  const slider = await screen.findByRole('adjustable', { name });
  for (let step = 0; step < Math.abs(steps); step++)
    await fireEvent(slider, 'accessibilityAction', { nativeEvent });
}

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
  expect(await rowsOf(ports, project)).toMatchObject([{ hdr: false, manual: null }, { resolution: '1080p' }]);
});
