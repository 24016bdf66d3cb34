import { describeOn, onPhone, PHONES, textOf } from './subjects';
import { act } from '@testing-library/react-native';
import ExifReader from 'exifreader';
import { DiskFullError } from '../../src/domain/errors';
import { THUMBNAIL_QUALITY } from '../../src/domain/media';
import {
  ANDROID,
  BASIC_ANDROID,
  IPHONE,
  nativeTurn,
  phone,
  replaceWindow,
  returnToApp,
} from './doubles/phone';
import { interruptCamera, resumeCamera, turnPhone } from './doubles/visionCamera';
import { closeCamera, mountCamera, soon } from './mountCamera';
import { corners, UPRIGHT } from './quarters';

function describeCamera(subjects, declare) {
  describeOn(subjects, 'Camera', (device) => {
    afterEach(() => closeCamera(device));
    declare(device);
  });
}

describeCamera(PHONES, (device) => {
  test.each(['back', 'front'])(
    'the %s camera stores upright, unmirrored pixels in all four poses',
    async (facing) => {
      const camera = await mountCamera(device, { facing });
      expect(phone.preview.mirrored).toBe(facing === 'front');
      for (const degrees of [0, 90, 180, 270]) {
        await act(() => turnPhone(degrees));
        expect(camera.orientation).toBe(degrees);
        expect((await camera.shoot()).width).toBe(degrees % 180 === 0 ? 60 : 80);
        expect(await corners(device.stored('new/shot.jpg'))).toEqual(UPRIGHT);
        expect(await corners(device.stored('thumbs/shot.jpg'))).toEqual(UPRIGHT);
      }
    },
  );

  test('a tablet whose screen turns with it is not reported as turned', async () => {
    Object.assign(phone, { turn: 90, screenTurn: 90 });
    const camera = await mountCamera(device);
    await camera.shoot();
    expect([camera.orientation, await corners(device.stored('new/shot.jpg'))]).toEqual([0, UPRIGHT]);
  });

  test('a photo carries its capture time and offset', async () => {
    await (await mountCamera(device)).shoot();
    const tags = ExifReader.load(new Uint8Array(device.stored('new/shot.jpg')).buffer);
    expect(tags.DateTimeOriginal.description).toBe('2025:03:10 14:03:22');
    expect(tags.OffsetTimeOriginal.description).toMatch(/^[+-]\d\d:\d\d$/);
  });

  test('a burst of 30 outlives the preview, and is decoded one shot at a time', async () => {
    const camera = await mountCamera(device);
    let releaseShutter;
    phone.slowShutter = new Promise((resolve) => (releaseShutter = resolve));
    const burst = Promise.all(Array.from({ length: 30 }, (_, index) => camera.shoot(index)));
    await camera.unmount();
    await nativeTurn();
    releaseShutter();
    await burst;
    expect(await device.files.list('new')).toHaveLength(30);
    expect(phone.mostHeld).toBeLessThanOrEqual(3);
  });

  test('the camera switches without waiting for a shot to be encoded', async () => {
    const camera = await mountCamera(device);
    let releaseEncoder;
    const encoding = new Promise((resolve) => (releaseEncoder = resolve));
    phone.encoder = () => encoding;
    const shot = camera.shoot();
    await camera.change({ facing: 'front' }).finally(releaseEncoder);
    await shot;
    expect(await corners(device.stored('new/shot.jpg'))).toEqual(UPRIGHT);
  });

  test.each([false, true])('a photo whose thumbnail fails is kept, with HDR %s', async (hdr) => {
    const camera = await mountCamera(device, { hdr });
    phone.encoder = (quality) =>
      quality === THUMBNAIL_QUALITY * 100 && Promise.reject(new Error('Out of memory'));
    expect(await camera.shoot()).toEqual({ width: 60, height: 80, hdr });
    expect(await device.files.size('new/shot.jpg')).toBeGreaterThan(0);
    expect(await device.files.size('thumbs/shot.jpg')).toBeNull();
  });

  test.each([false, true])('a full disk is named, with HDR %s', async (hdr) => {
    const camera = await mountCamera(device, { hdr });
    phone.freeBytes = 0;
    await expect(camera.shoot()).rejects.toThrow(DiskFullError);
  });

  test('flash, zoom, torch and a tap reach the camera, and a scene that will not focus is no fault', async () => {
    const camera = await mountCamera(device);
    const { session } = camera;
    phone.sceneIsDark = true;
    await Promise.all([session.setZoom(2), session.setTorch(true), session.focusAt({ x: 5, y: 9 })]);
    await camera.shoot('shot', 'auto');
    expect(phone).toMatchObject({ flash: 'auto', lens: { zoom: 2, torch: 'on', focus: { x: 5, y: 9 } } });
  });

  test('abilities and the shape of the frame follow the setup', async () => {
    const camera = await mountCamera(device);
    expect(camera).toMatchObject({ aspectRatio: 3 / 4, session: { abilities: { uhd: true, flash: true } } });
    await camera.change({ facing: 'front', mode: 'video' });
    expect(camera).toMatchObject({
      aspectRatio: 9 / 16,
      session: { abilities: { uhd: false, flash: false } },
    });
  });

  test('an interrupted clip settles with its file in place, and the camera comes back', async () => {
    const camera = await mountCamera(device, { mode: 'video' });
    const recording = await camera.record();
    expect(phone).toMatchObject({ recording: { maxFileSize: 5e9 }, output: { codec: 'h264' } });
    interruptCamera('video-device-in-use-by-another-client');
    recording.stop();
    await Promise.allSettled([recording.finished]);
    expect(camera.session).toBeNull();
    expect(await device.files.size('new/clip.mp4')).toBeGreaterThan(0);
    resumeCamera();
    expect(camera.session).not.toBeNull();
  });

  test('an interruption is a problem only if the camera stays away', async () => {
    const camera = await mountCamera(device);
    function afterInterruption(ending) {
      jest.useFakeTimers();
      interruptCamera('video-device-in-use-by-another-client');
      jest.advanceTimersByTime(1000);
      resumeCamera(ending);
      jest.advanceTimersByTime(10_000);
      jest.useRealTimers();
    }
    afterInterruption({ running: true });
    expect([camera.session, camera.problem]).toEqual([expect.anything(), undefined]);
    afterInterruption({ running: false });
    expect([camera.session, camera.problem]).toEqual([null, 'busy']);
  });

  test.each([
    ['missing', { sides: [] }],
    ['denied', { access: { camera: 'denied' } }],
    ['failed', { cameraIsBroken: true }],
  ])('a %s camera is reported', async (problem, state) => {
    Object.assign(phone, state);
    expect(await mountCamera(device)).toMatchObject({ problem, session: null });
  });

  test('a device with only a front camera uses that', async () => {
    phone.sides = ['front'];
    expect((await mountCamera(device)).session.abilities.canSwitch).toBe(false);
  });

  test('a refusal is not asked again, and a later grant in Settings counts', async () => {
    const ask = () => device.camera.requestAccess('camera');
    device.refuseAccess('camera');
    expect([await ask(), await ask(), phone.permissionPrompts]).toEqual([false, false, 1]);
    phone.access.camera = 'authorized';
    expect(await ask()).toBe(true);
  });
});

describeCamera([onPhone(IPHONE)], (device) => {
  const MANUAL = { iso: 400, shutterSec: 1 / 250, evBias: 0 };

  test('HDR Auto lets it favour quality, and otherwise it favours speed', async () => {
    const camera = await mountCamera(device);
    expect(camera.session.abilities.hdr).toBe('auto');
    expect(phone.output.options.qualityPrioritization).toBe('speed');
    await camera.change({ hdr: true });
    expect(phone.output.options.qualityPrioritization).toBe('quality');
  });

  test('manual exposure survives a tap before and after it, until Auto or a new session', async () => {
    const camera = await mountCamera(device);
    const { session } = camera;
    await session.focusAt({ x: 1, y: 1 });
    expect(await session.setExposure(MANUAL)).toEqual(MANUAL);
    phone.lens.tapTimer?.();
    await session.focusAt({ x: 2, y: 2 });
    expect(phone.lens.locked).toEqual({ iso: 400, seconds: 0.004 });

    await session.setExposure({ iso: null, shutterSec: null, evBias: -0.7 });
    expect(phone.lens).toMatchObject({ locked: null, bias: -0.7 });
    await session.setExposure(MANUAL);
    await camera.change({ hdr: true });
    expect(phone.lens.locked).toBeNull();
  });

  test('both ends of the ranges are accepted, and a value past them is refused', async () => {
    const { session } = await mountCamera(device);
    const { iso, shutterSec } = session.abilities.manual;
    for (const end of ['min', 'max'])
      await session.setExposure({ iso: iso[end], shutterSec: shutterSec[end], evBias: 0 });
    await expect(session.setExposure({ ...MANUAL, iso: iso.max + 1 })).rejects.toThrow('out of range');
  });

  const soundIsBack = () => soon(() => expect(phone.running && phone.output.options.enableAudio).toBe(true));

  test('during a call it records without sound, which comes back only once that clip is over', async () => {
    phone.inCall = true;
    const camera = await mountCamera(device, { mode: 'video', audio: true });
    const { session } = camera;
    const recording = await camera.record();
    phone.inCall = false;
    await act(returnToApp);
    expect([recording.hasAudio, camera.problem, camera.session]).toEqual([false, undefined, session]);
    recording.stop();
    await soundIsBack();
  });

  test('sound comes back when the user returns from a call', async () => {
    phone.inCall = true;
    await mountCamera(device, { mode: 'video', audio: true });
    phone.inCall = false;
    await act(returnToApp);
    await soundIsBack();
  });

  test('going to the background is no problem', async () => {
    const camera = await mountCamera(device);
    interruptCamera('video-device-not-available-in-background');
    expect([camera.session, camera.problem]).toEqual([null, undefined]);
  });
});

describeCamera([onPhone(ANDROID)], (device) => {
  test('an Ultra HDR file is kept byte for byte, with an upright size and thumbnail', async () => {
    const camera = await mountCamera(device, { hdr: true, facing: 'front' });
    expect(await camera.shoot()).toEqual({ width: 60, height: 80, hdr: true });
    expect(device.stored('new/shot.jpg')).toEqual(phone.cameraFile);
    expect(textOf(phone.cameraFile)).toMatch(/gain map$/);
    expect(await corners(device.stored('thumbs/shot.jpg'))).toEqual(UPRIGHT);
  });

  test('HDR that the camera drops without a word is not claimed', async () => {
    phone.dropsHdr = true;
    expect((await (await mountCamera(device, { hdr: true })).shoot()).hdr).toBe(false);
  });
});

describeCamera([onPhone(BASIC_ANDROID)], (device) => {
  test('only compensation is offered', async () => {
    expect(await device.camera.describe()).toMatchObject({
      hdr: null,
      uhd: false,
      manual: null,
      evBias: { min: -2, max: 2 },
    });
  });

  test.each([
    [-2, -12, -2],
    [0.1, 1, 0.2],
    [0.9, 5, 0.8],
    [2, 12, 2],
  ])('%d EV is step %d, recorded as %d EV', async (evBias, step, recorded) => {
    const { session } = await mountCamera(device);
    const applied = await session.setExposure({ iso: null, shutterSec: null, evBias });
    expect([phone.lens.bias, applied.evBias]).toEqual([step, recorded]);
  });
});

describeCamera([onPhone(ANDROID)], (device) => {
  test('it opens again after its window was replaced', async () => {
    await mountCamera(device);
    await closeCamera(device);
    replaceWindow();
    expect((await (await mountCamera(device)).shoot()).width).toBe(60);
  });
});
