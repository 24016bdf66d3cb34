import { routes } from '@photo-organizer/api';
import type { ServicePorts } from '../../ports/ServicePorts';
import type { TokenStore } from '../../ports/TokenStore';
import { createAdSlot } from './createAdSlot';
import { createAuthService } from './createAuthService';
import { createClient } from './createClient';
import { keepSession } from './keepSession';
import { network } from './network';

/** Without the server's address, nothing is requested and accounts say that they are unavailable. */
export function createBackendPorts(tokenStore: TokenStore, address = ''): Omit<ServicePorts, 'payments'> {
  const session = keepSession(tokenStore);
  const client = createClient(address, session.drop);
  return {
    network,
    auth: createAuthService(client, session),
    AdSlot: createAdSlot(client),
    purchaseApi: {
      openOrder: async (token, store) =>
        (await client.call(routes.openOrder, { token, body: { store } })).orderId,
      confirm: (token, id, body) => client.call(routes.confirmOrder, { token, id, body }),
      entitlement: (token) => client.call(routes.entitlement, { token }),
    },
  };
}
