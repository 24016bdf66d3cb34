import { routes } from '@photo-organizer/api';
import type { AuthService } from '../../ports/AuthService';
import type { Client } from './createClient';
import type { KeptSession } from './keepSession';

export function createAuthService({ call, unavailable }: Client, session: KeptSession): AuthService {
  const currentToken = async () => (await session.current())?.token;

  return {
    unavailable,
    getToken: async () => (await currentToken()) ?? null,
    signUp: (email, password) => call(routes.signUp, { body: { email, password } }).then(session.replace),
    signIn: (email, password) => call(routes.signIn, { body: { email, password } }).then(session.replace),
    resetPassword: (email, code, password) =>
      call(routes.resetPassword, { body: { email, code, password } }).then(session.replace),

    async sendResetCode(email) {
      await call(routes.sendResetCode, { body: { email } });
    },

    async signOut() {
      const token = await currentToken();
      await session.replace(null);
      // The only copy of the token is gone, so a server that never hears of this loses nothing.
      if (token) call(routes.signOut, { token }).catch(() => undefined);
    },

    async deleteAccount(password) {
      await call(routes.deleteAccount, { token: await currentToken(), body: { password } });
      await session.replace(null);
    },

    onAuthChange(callback) {
      const subscription = session.value$.subscribe((value) =>
        callback(value && { uid: value.uid, email: value.email }),
      );
      return () => subscription.unsubscribe();
    },
  };
}
