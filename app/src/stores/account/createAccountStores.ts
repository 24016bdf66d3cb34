import type { Core } from '../createStores';
import { mirror } from '../mirror';
export function createAccountStores(app: Core) {
  const entitlement = mirror(app.library.entitlement.value$);
  return {
    plan: {
      get isPremium() {
        return entitlement.get().plan === 'premium';
      },
      start: () => () => undefined,
    },
  };
}
