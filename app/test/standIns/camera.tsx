import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { clip, jpeg } from '../support/seed';

const FULL_CAMERA = {
  canSwitch: true,
  flash: true,
  torch: true,
  focus: true,
  zoom: { min: 1, max: 8 },
  hdr: 'switch',
  uhd: true,
  evBias: { min: -8, max: 8 },
  manual: { iso: { min: 50, max: 3200 }, shutterSec: { min: 1 / 8000, max: 0.5 } },
};

export const PLAIN_CAMERA = {
  ...FULL_CAMERA,
  flash: false,
  torch: false,
  hdr: null,
  uhd: false,
  manual: null,
};

/** The Camera port, writing real files. A test sets its fields to stage what a camera may do. */
export function standInCamera({ files, images }) {
  const camera = {
    abilities: { back: FULL_CAMERA, front: PLAIN_CAMERA },
    access: { camera: true, microphone: true },
    /** Reported in place of a session. */
    problem: null,
    clipSec: 5,
    /** Changes each new session: `(session) => ({ ...session, takePhoto })`. */
    tamper: (session) => session,
    /** The previews that run now: each one's props, and the controls that it was sent. */
    running: [],
    settingsOpened: 0,

    clipFormat: 'mp4',
    requestAccess: async (device) => camera.access[device],
    openSettings: async () => ++camera.settingsOpened > 0,
    describe: async () => camera.abilities.back,
    Preview(props) {
      const start = useEffectEvent(() => run({ ...props }));
      useEffect(() => start(), [props.setup]);
      return <View testID="camera-preview" />;
    },
  };

  function run(preview) {
    if (camera.problem) return void preview.onProblem(camera.problem);
    camera.running.push(preview);
    preview.onSession(camera.tamper(sessionOf(preview)));
    return () => {
      camera.running = camera.running.filter((other) => other !== preview);
      preview.onSession(null);
    };
  }

  function sessionOf(preview) {
    const { facing, hdr, uhd, audio } = preview.setup;
    const keep = (control) => async (value) => (preview[control] = value);
    return {
      abilities: camera.abilities[facing],
      setZoom: keep('zoom'),
      setTorch: keep('torch'),
      setExposure: keep('exposure'),
      focusAt: keep('focus'),
      async takePhoto({ filePath, thumbPath, flash }) {
        preview.flash = flash;
        await files.write(filePath, await jpeg());
        return { ...(await images.thumbnail(filePath, 'photo', thumbPath)), hdr };
      },
      async startRecording({ filePath }) {
        const [width, height] = uhd ? [3840, 2160] : [1920, 1080];
        await files.write(filePath, await clip({ seconds: camera.clipSec, width, height }));
        let stop;
        const finished = new Promise((resolve) => (stop = resolve));
        return { hasAudio: audio, stop, finished };
      },
    };
  }

  return camera;
}
