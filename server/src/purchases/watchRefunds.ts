import type { Logger } from 'pino';
import type { Ledger } from './createLedger';
import type { Store } from './Store';

const EVERY_MS = 60 * 60 * 1000;

/** Asks the stores for refunds now and every hour. Returns a function that stops after the round under way. */
export function watchRefunds(stores: Store[], ledger: Ledger, log: Logger): () => Promise<unknown> {
  async function ask(store: Store) {
    try {
      for await (const report of store.recentRefunds?.() ?? []) await ledger.recordRefund(store.name, report);
    } catch (err) {
      log.error({ err, store: store.name }, 'refunds not read');
    }
  }

  let round = Promise.all(stores.map(ask));
  const timer = setInterval(() => {
    round = Promise.all(stores.map(ask));
  }, EVERY_MS);

  return () => {
    clearInterval(timer);
    return round;
  };
}
