import { createBrowserCamera } from '@photo-organizer/app/src/adapters/browser/camera/createBrowserCamera';
import type { Camera } from '@photo-organizer/app/src/ports/Camera';
import type { Files } from '@photo-organizer/app/src/ports/Files';
import { drawnDevices } from './drawnDevices';

/** The computer's camera, or a drawn one where it has none. */
export function createDevCamera(files: Files): Camera {
  const real = navigator.mediaDevices;
  const drawn = drawnDevices();
  const cameras = async () =>
    (await real.enumerateDevices()).some(({ kind }) => kind === 'videoinput') ? real : drawn;
  return createBrowserCamera(
    {
      enumerateDevices: async () => (await cameras()).enumerateDevices(),
      getUserMedia: async (wanted) => (wanted?.video ? await cameras() : real).getUserMedia(wanted),
    },
    files,
  );
}
