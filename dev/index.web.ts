import { createBrowserPorts } from '@photo-organizer/app/src/adapters/browser/createBrowserPorts';
import { createBrowserTokenStore } from '@photo-organizer/app/src/adapters/browser/createBrowserTokenStore';
import { registerRootComponent } from 'expo';
import { createDevCamera } from './camera/createDevCamera';
import { createDevApp } from './createDevApp';
import { withStandInLock } from './withStandInLock';

const device = createBrowserPorts();

registerRootComponent(
  createDevApp(
    { ...device, camera: createDevCamera(device.files), deviceLock: withStandInLock(device.deviceLock) },
    createBrowserTokenStore,
  ),
);
