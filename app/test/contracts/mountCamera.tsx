import { act, cleanup, render, waitFor } from '@testing-library/react-native';

const PLAIN = { facing: 'back', mode: 'photo', hdr: false, uhd: false, audio: false };

const CAPTURED_AT = new Date(2025, 2, 10, 14, 3, 22);

export const soon = (check) => waitFor(check, { interval: 2 });

/** Mounts the preview. The result holds what it last reported. */
export async function mountCamera({ camera: { Preview } }, setup = {}) {
  const mounted = { session: null };
  const element = (changes) => (
    <Preview
      setup={{ ...PLAIN, ...changes }}
      onSession={(session) => (mounted.session = session)}
      onProblem={(problem) => (mounted.problem = problem)}
      onOrientation={(orientation) => (mounted.orientation = orientation)}
      onAspectRatio={(ratio) => (mounted.aspectRatio = ratio)}
    />
  );
  const settle = () => soon(() => expect(mounted.session ?? mounted.problem).toBeTruthy());
  const view = await render(element(setup));
  await settle();
  return Object.assign(mounted, {
    change: (changes) => view.rerender(element(changes)).then(settle),
    unmount: view.unmount,
    shoot: (name = 'shot', flash = 'off') =>
      mounted.session.takePhoto({
        filePath: `new/${name}.jpg`,
        thumbPath: `thumbs/${name}.jpg`,
        capturedAt: CAPTURED_AT,
        flash,
      }),
    record: () => mounted.session.startRecording({ filePath: 'new/clip.mp4', maxBytes: 5e9 }),
  });
}

export async function closeCamera(device) {
  await cleanup();
  await act(async () => undefined);
  await soon(() => expect(device.cameraIsOn()).toBe(false));
}
