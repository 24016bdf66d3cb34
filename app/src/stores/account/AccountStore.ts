import { makeObservable, observableRef, runInAction } from 'mobx';
import { combineLatest, distinctUntilChanged, Observable, tap } from 'rxjs';
import { FREE_ENTITLEMENT } from '../../domain/entitlement';
import { UserError } from '../../domain/errors';
import type { Account } from '../../ports/AuthService';
import type { Core } from '../createStores';

/** Who is signed in, and whether the device is online. */
export class AccountStore {
  current: Account | null = null;
  isOnline = false;
  /** Keeps both up to date while subscribed. Fires once both are known, and when either changes. */
  readonly followed$: Observable<unknown>;

  constructor(private app: Core) {
    makeObservable(this, { current: observableRef, isOnline: true });
    const { auth, network } = app.ports;
    this.followed$ = combineLatest({
      current: new Observable((to) => auth.onAuthChange((account) => to.next(account))),
      // Android reports again whenever the signal's strength changes.
      isOnline: new Observable((to) => network.onChange((isOnline) => to.next(isOnline))).pipe(
        distinctUntilChanged(),
      ),
    }).pipe(tap((state) => runInAction(() => Object.assign(this, state))));
  }

  async token(): Promise<string> {
    const token = await this.app.ports.auth.getToken();
    if (!token) throw new UserError('Sign in first.');
    return token;
  }

  async signOut() {
    // Also first, so that an app stopped halfway is not left with Premium and no account.
    await this.app.library.entitlement.update(FREE_ENTITLEMENT);
    await this.app.ports.auth.signOut();
    await this.returnToFree('Signed out');
  }

  async remove(password: string) {
    await this.app.ports.auth.deleteAccount(password);
    await this.returnToFree('Account deleted');
  }

  private async returnToFree(notice: string) {
    await this.app.library.entitlement.update(FREE_ENTITLEMENT);
    this.app.notices.info(notice);
  }
}
