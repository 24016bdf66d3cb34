import { registerRootComponent } from 'expo';
import { createBackendPorts } from './src/adapters/backend/createBackendPorts';
import { createPhonePorts } from './src/adapters/phone/createPhonePorts';
import { createSecureTokenStore } from './src/adapters/phone/createSecureTokenStore';
import { createStorePayments } from './src/adapters/phone/createStorePayments';
import { createApp } from './src/createApp';

registerRootComponent(
  createApp({
    ...createPhonePorts(),
    ...createBackendPorts(createSecureTokenStore('session'), process.env.EXPO_PUBLIC_API_URL),
    payments: createStorePayments(),
  }),
);
