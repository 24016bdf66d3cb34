import { act } from '@testing-library/react-native';
import { verified } from '../../src/domain/entitlement';
import { FREE, PREMIUM, TEST_SESSION } from '../standIns/services';

export const DAY = 24 * 60 * 60 * 1000;

/** For a `seed`: signs the install in to an account that has just bought Premium. */
export async function makePremium({ library, ports }) {
  await ports.auth.signIn('pat@example.com', 'a password');
  ports.purchaseApi.verdict = PREMIUM;
  await library.entitlement.update(verified(PREMIUM, TEST_SESSION.uid, ports.now()));
}

/** For a `seed`: Premium with its daily check overdue and the device offline, so that `endPremium` works. */
export async function makeEndingPremium({ library, ports }) {
  await makePremium({ library, ports: { ...ports, now: () => new Date(ports.now() - 2 * DAY) } });
  ports.network.setOnline(false);
}

/** While the app runs: the device comes online, and the check finds the purchase refunded. */
export async function endPremium(ports) {
  ports.purchaseApi.verdict = FREE;
  await act(async () => ports.network.setOnline(true));
}
