import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createBackendPorts } from './src/adapters/backend/createBackendPorts';
import { createBrowserPorts } from './src/adapters/browser/createBrowserPorts';
import { createBrowserTokenStore } from './src/adapters/browser/createBrowserTokenStore';
import { createApp } from './src/createApp';

registerRootComponent(
  createApp({
    ...createBrowserPorts(),
    ...createBackendPorts(createBrowserTokenStore('session'), process.env.EXPO_PUBLIC_API_URL),
    payments: null,
  }),
);
