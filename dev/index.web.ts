import { createBrowserPorts } from '@photo-organizer/app/src/adapters/browser/createBrowserPorts';
import { createApp } from '@photo-organizer/app/src/createApp';
import { registerRootComponent } from 'expo';
import { createDevCamera } from './camera/createDevCamera';
import { withStandInLock } from './withStandInLock';

const device = createBrowserPorts();

registerRootComponent(
  createApp({
    ...device,
    camera: createDevCamera(device.files),
    deviceLock: withStandInLock(device.deviceLock),
  }),
);
