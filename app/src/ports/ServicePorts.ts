import type { AdSlot } from './AdSlot';
import type { AuthService } from './AuthService';
import type { Network } from './Network';
import type { PaymentService } from './PaymentService';
import type { PurchaseApi } from './PurchaseApi';

/** Whatever reaches beyond the device. */
export interface ServicePorts {
  auth: AuthService;
  purchaseApi: PurchaseApi;
  /** Null where nothing can be bought, as in a browser. */
  payments: PaymentService | null;
  AdSlot: AdSlot;
  network: Network;
}
