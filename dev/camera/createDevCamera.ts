import { createBrowserCamera } from '@photo-organizer/app/src/adapters/browser/camera/createBrowserCamera';
import type { Files } from '@photo-organizer/app/src/ports/Files';

export const createDevCamera = (files: Files) => createBrowserCamera(navigator.mediaDevices, files);
