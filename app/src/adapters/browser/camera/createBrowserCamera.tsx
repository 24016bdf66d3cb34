import type { Camera } from '../../../ports/Camera';
import type { Files } from '../../../ports/Files';
export const createBrowserCamera: (devices: MediaDevices, files: Files) => Camera = () => ({}) as Camera;
