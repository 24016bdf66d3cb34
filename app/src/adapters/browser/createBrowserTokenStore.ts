import type { TokenStore } from '../../ports/TokenStore';

export function createBrowserTokenStore(key: string): TokenStore {
  // Even naming localStorage throws where a browser blocks site data.
  const storage = Promise.resolve().then(() => localStorage);
  return {
    read: async () => (await storage).getItem(key),
    async write(secret) {
      if (secret === null) (await storage).removeItem(key);
      else (await storage).setItem(key, secret);
    },
  };
}
