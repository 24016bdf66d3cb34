import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import type { DevicePorts } from '../../ports/Ports';

/** The ports whose libraries work on phones and in browsers alike. */
export const commonPorts: Pick<DevicePorts, 'now' | 'newId' | 'lifecycle'> = {
  now: () => new Date(),
  newId: randomUUID,
  lifecycle: {
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active' || state === 'background' ? state : 'inactive'),
      );
      return () => subscription.remove();
    },
  },
};
