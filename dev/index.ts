import { createPhonePorts } from '@photo-organizer/app/src/adapters/phone/createPhonePorts';
import { createSecureTokenStore } from '@photo-organizer/app/src/adapters/phone/createSecureTokenStore';
import { registerRootComponent } from 'expo';
import { createDevApp } from './createDevApp';

registerRootComponent(createDevApp(createPhonePorts(), createSecureTokenStore));
