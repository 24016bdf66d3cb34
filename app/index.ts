import { registerRootComponent } from 'expo';
import { createPhonePorts } from './src/adapters/phone/createPhonePorts';
import { createApp } from './src/createApp';

registerRootComponent(createApp(createPhonePorts()));
