export interface Entitlement {
  plan: 'free' | 'premium';
  source: 'none' | 'purchase';
  purchasedAt: string | null;
  lastVerifiedAt: string | null;
  userId: string | null;
  /** Time counted since `lastVerifiedAt`. It never falls, whatever is done to the clock. */
  unverifiedMs: number;
  /** What the clock read when that was last counted. */
  countedAt: string | null;
}

/** The server's word on an account. */
export type Verdict = Pick<Entitlement, 'plan' | 'purchasedAt'>;

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'free',
  source: 'none',
  purchasedAt: null,
  lastVerifiedAt: null,
  userId: null,
  unverifiedMs: 0,
  countedAt: null,
};

export const FREE_PROJECT_LIMIT = 2;
export const GRACE_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

export function mayCreateProject(isPremium: boolean, projectCount: number): boolean {
  return isPremium || projectCount < FREE_PROJECT_LIMIT;
}

export function verified({ plan, purchasedAt }: Verdict, userId: string, now: Date): Entitlement {
  const source = plan === 'premium' ? 'purchase' : 'none';
  const time = now.toISOString();
  return { plan, source, purchasedAt, userId, lastVerifiedAt: time, unverifiedMs: 0, countedAt: time };
}

/** Adds the time since the last count. A clock that was set back is counted on from where it now stands. */
export function counted(entitlement: Entitlement, now: Date): Entitlement {
  const since = (time: string | null) => (time ? now.getTime() - Date.parse(time) : 0);
  const step = Math.max(0, since(entitlement.countedAt));
  const behind = entitlement.unverifiedMs - since(entitlement.lastVerifiedAt);
  // A leap that lands close to the count is the clock being put right, and not time passing.
  const passed = behind < Math.min(step, DAY_MS) ? Math.max(0, -behind) : step;
  return { ...entitlement, unverifiedMs: entitlement.unverifiedMs + passed, countedAt: now.toISOString() };
}

export function isCheckDue(entitlement: Entitlement, userId: string): boolean {
  return entitlement.userId !== userId || entitlement.unverifiedMs >= DAY_MS;
}

export function hasLapsed({ plan, unverifiedMs }: Entitlement): boolean {
  return plan === 'premium' && unverifiedMs >= GRACE_DAYS * DAY_MS;
}
