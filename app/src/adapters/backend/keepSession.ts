import { sessionSchema, type Session } from '@photo-organizer/api';
import { ReplaySubject, firstValueFrom } from 'rxjs';
import * as v from 'valibot';
import type { TokenStore } from '../../ports/TokenStore';

const storedSchema = v.pipe(v.string(), v.parseJson(), sessionSchema);

/** The session, read from the token store once and written through to it. */
export function keepSession(tokenStore: TokenStore) {
  const value$ = new ReplaySubject<Session | null>(1);
  const current = () => firstValueFrom(value$);

  // One that is missing or unreadable costs only a new sign-in.
  void tokenStore
    .read()
    .then(v.parser(storedSchema))
    .catch(() => null)
    .then((session) => value$.next(session));

  async function replace(session: Session | null) {
    await current();
    await tokenStore.write(session && JSON.stringify(session));
    value$.next(session);
  }

  return {
    value$: value$.asObservable(),
    current,
    replace,
    /** Leaves alone a session that has replaced the refused one. */
    drop: async (refusedToken?: string) => {
      if ((await current())?.token === refusedToken) await replace(null);
    },
  };
}

export type KeptSession = ReturnType<typeof keepSession>;
