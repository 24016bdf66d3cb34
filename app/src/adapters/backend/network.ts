import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../../ports/Network';

export const network: Network = {
  onChange(listener) {
    // In doubt it is online: a request then finds out.
    const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    getNetworkStateAsync().then(report, () => report({}));
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
};
