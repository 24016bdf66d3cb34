import { createBackendPorts } from '@photo-organizer/app/src/adapters/backend/createBackendPorts';
import { createClient } from '@photo-organizer/app/src/adapters/backend/createClient';
import { createApp } from '@photo-organizer/app/src/createApp';
import { MEGABYTE } from '@photo-organizer/app/src/domain/wording';
import type { DevicePorts } from '@photo-organizer/app/src/ports/Ports';
import type { TokenStore } from '@photo-organizer/app/src/ports/TokenStore';
import { View } from 'react-native';
import { createStandInPayments } from './createStandInPayments';
import { DevPanel, NOTHING_FORCED } from './DevPanel';
import { refundRoute } from './standInStore';

/** The app on the development server, with a pretend store and the developer's panel. */
export function createDevApp(device: DevicePorts, createTokenStore: (key: string) => TokenStore) {
  const address = process.env.EXPO_PUBLIC_API_URL ?? '';
  const backend = createBackendPorts(createTokenStore('session'), address);
  let forced = NOTHING_FORCED;

  async function freeBytes() {
    if (forced.fullDisk) return 30 * MEGABYTE;
    return forced.lowDisk ? 150 * MEGABYTE : device.files.freeBytes();
  }

  async function refund() {
    const token = await backend.auth.getToken();
    if (!token) return 'Sign in first.';
    const { refunded } = await createClient(address, () => Promise.resolve()).call(refundRoute, { token });
    return refunded > 0
      ? 'Refunded. The app finds out at its daily check, or now with Restore purchase in Settings.'
      : 'This account has nothing to refund.';
  }

  const App = createApp({
    ...device,
    ...backend,
    files: { ...device.files, freeBytes },
    payments: createStandInPayments(createTokenStore('stand-in-payment'), () => forced.decline),
  });

  return function DevApp() {
    return (
      <View style={{ flex: 1 }}>
        <App />
        <DevPanel onForce={(next) => (forced = next)} onRefund={() => refund().catch(String)} />
      </View>
    );
  };
}
