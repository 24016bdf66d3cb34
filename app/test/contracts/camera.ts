import { describeOn, EVERYTHING, onPhone } from './subjects';
import sharp from 'sharp';
import { probeVideo } from '../../src/formats/probeVideo';
import { BASIC_ANDROID } from './doubles/phone';
import { closeCamera, mountCamera, soon } from './mountCamera';

describeOn([...EVERYTHING, onPhone(BASIC_ANDROID)], 'Camera', (device) => {
  afterEach(() => closeCamera(device));

  test('a photo is a portrait JPEG of the size reported, with a thumbnail', async () => {
    const camera = await mountCamera(device);
    expect(await camera.shoot()).toEqual({ width: 60, height: 80, hdr: false });
    for (const file of ['new/shot.jpg', 'thumbs/shot.jpg']) {
      expect(await sharp(device.stored(file)).metadata()).toMatchObject({
        format: 'jpeg',
        width: 60,
        height: 80,
      });
    }
  });

  test('HDR and 4K are delivered exactly where they are offered', async () => {
    const { hdr, uhd } = await device.camera.describe();
    const camera = await mountCamera(device, { hdr: true });
    expect(camera.session.abilities).toMatchObject({ hdr, uhd });
    expect((await camera.shoot()).hdr).toBe(hdr !== null);

    await camera.change({ mode: 'video', uhd: true, audio: true });
    const recording = await camera.record();
    recording.stop();
    await recording.finished;
    const source = await device.files.open('new/clip.mp4');
    const { width, height } = await probeVideo(source).finally(source.close);
    expect([recording.hasAudio, Math.max(width, height)]).toEqual([true, uhd ? 3840 : 1920]);
  });

  test('each setup gives a new session, and the camera stops with its preview', async () => {
    const camera = await mountCamera(device);
    const sessions = new Set([camera.session]);
    for (let trip = 0; trip < 20; trip++) {
      await camera.change({ facing: trip % 2 ? 'back' : 'front' });
      sessions.add(camera.session);
    }
    expect([sessions.size, device.cameraIsOn()]).toEqual([21, true]);
    await camera.unmount();
    expect(camera.session).toBeNull();
    await soon(() => expect(device.cameraIsOn()).toBe(false));
  });

  test('an exposure comes back as it was applied', async () => {
    const { session } = await mountCamera(device);
    const brighter = { iso: null, shutterSec: null, evBias: 1.5 };
    expect(await session.setExposure(brighter)).toEqual(brighter);
    expect(await session.setExposure(null)).toBeNull();
  });

  test('access is answered for each device', async () => {
    device.refuseAccess('microphone');
    expect(await device.camera.requestAccess('camera')).toBe(true);
    expect(await device.camera.requestAccess('microphone')).toBe(false);
  });
});
