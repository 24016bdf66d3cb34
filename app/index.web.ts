import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createBrowserPorts } from './src/adapters/browser/createBrowserPorts';
import { createApp } from './src/createApp';

registerRootComponent(createApp(createBrowserPorts()));
