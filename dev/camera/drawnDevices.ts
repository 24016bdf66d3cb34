import type { Devices } from '@photo-organizer/app/src/adapters/browser/camera/streams';
import { TICKS_PER_SEC } from '@photo-organizer/app/src/adapters/browser/camera/trackControls';
import { RESTING } from '@photo-organizer/app/src/domain/exposure';
import { createSensor } from './createSensor';
import { createTour, type Tour } from './createTour';
import { BACK_VIEWS, FRONT_VIEWS } from './scenes/views';

const PHOTO = { long: 1600, short: 1200 };

const CAMERAS = [
  {
    deviceId: 'environment',
    views: BACK_VIEWS,
    largest: { long: 3840, short: 2160 },
    controls: {
      zoom: { min: 1, max: 4 },
      torch: true,
      focusMode: ['continuous', 'single-shot'],
      exposureMode: ['continuous', 'manual'],
      exposureCompensation: { min: -3, max: 3, step: 0.1 },
      iso: { min: 50, max: 3200 },
      exposureTime: { min: TICKS_PER_SEC / 2000, max: TICKS_PER_SEC / 4 },
    },
  },
  { deviceId: 'user', views: FRONT_VIEWS, largest: { long: 1920, short: 1080 }, controls: {} },
];

/** Held upright in a tall window, and sideways in a wide one. */
const held = ({ long, short }: typeof PHOTO) =>
  innerHeight > innerWidth ? { width: short, height: long } : { width: long, height: short };

function openDrawn({ largest, controls }: (typeof CAMERAS)[number], tour: Tour): MediaStream {
  const { width, height } = held(largest);
  const settings = {
    ...held(PHOTO),
    zoom: 1,
    torch: false,
    exposureMode: 'continuous',
    exposureCompensation: 0,
    iso: RESTING.iso,
    exposureTime: RESTING.shutterSec * TICKS_PER_SEC,
  };
  const gain = () =>
    settings.exposureMode === 'manual'
      ? (settings.iso / RESTING.iso) * (settings.exposureTime / TICKS_PER_SEC / RESTING.shutterSec)
      : 2 ** settings.exposureCompensation;

  const sensor = createSensor(tour, () => ({ ...settings, gain: gain() }));
  const stream = sensor.canvas.captureStream();
  for (const track of stream.getVideoTracks()) {
    Object.assign(track, {
      getCapabilities: () => ({ ...controls, width: { max: width }, height: { max: height } }),
      getSettings: () => ({ ...settings }),
      async applyConstraints({ advanced = [], ...size }: MediaTrackConstraints) {
        Object.assign(settings, size, ...advanced);
        if (gain() !== 1) tour.linger();
        await sensor.draw();
      },
    });
    void sensor.runWhile(() => track.readyState === 'live');
  }
  return stream;
}

/** A back camera with every control and a front one with none, both looking at drawings. */
export function drawnDevices(): Devices {
  const cameras = CAMERAS.map((camera) => ({ ...camera, tour: createTour(camera.views) }));
  const devices = cameras.map(({ deviceId }) => ({
    kind: 'videoinput',
    deviceId,
    getCapabilities: () => ({ facingMode: [deviceId] }),
  }));
  return {
    enumerateDevices: () => Promise.resolve(devices as InputDeviceInfo[]),
    getUserMedia(wanted) {
      const { deviceId, facingMode } = wanted?.video as { deviceId?: { exact: string }; facingMode?: string };
      const camera = cameras.find((one) => one.deviceId === (deviceId?.exact ?? facingMode));
      if (!camera) return Promise.reject(new DOMException('No such camera', 'NotFoundError'));
      return Promise.resolve(openDrawn(camera, camera.tour));
    },
  };
}
