import type { Core } from '../createStores';
import { AccountStore } from './AccountStore';
import { PlanStore } from './PlanStore';
import { PurchaseStore } from './PurchaseStore';

export function createAccountStores(app: Core) {
  const account = new AccountStore(app);
  const plan = new PlanStore(app, account);
  return { account, plan, purchase: new PurchaseStore(app, account, plan) };
}
