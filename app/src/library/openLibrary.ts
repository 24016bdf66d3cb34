import type { DevicePorts } from '../ports/Ports';
import type { Library } from './Library';
export type LibraryPorts = Pick<DevicePorts, 'now' | 'newId' | 'sql' | 'files' | 'images' | 'deviceLock'>;
export const openLibrary: (ports: LibraryPorts, onWaiting: () => void) => Promise<Library> = () =>
  Promise.reject(new Error('The library is not written yet'));
