export interface Entitlement {
  plan: 'free' | 'premium';
  source: 'none' | 'purchase';
  purchasedAt: string | null;
  lastVerifiedAt: string | null;
  userId: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'free',
  source: 'none',
  purchasedAt: null,
  lastVerifiedAt: null,
  userId: null,
};

export const FREE_PROJECT_LIMIT = 2;

export function mayCreateProject(isPremium: boolean, projectCount: number): boolean {
  return isPremium || projectCount < FREE_PROJECT_LIMIT;
}
