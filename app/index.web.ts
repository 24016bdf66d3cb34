import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createBackendPorts } from './src/adapters/backend/createBackendPorts';
import { createBrowserPorts } from './src/adapters/browser/createBrowserPorts';
import { createBrowserTokenStore } from './src/adapters/browser/createBrowserTokenStore';
import { withholdReferrer } from './src/adapters/browser/withholdReferrer';
import { createApp } from './src/createApp';

withholdReferrer();

registerRootComponent(
  createApp({
    ...createBrowserPorts(),
    ...createBackendPorts(createBrowserTokenStore('session'), process.env.EXPO_PUBLIC_API_URL),
    payments: null,
  }),
);
