import type { Settings } from '../domain/settings';
import type { Library } from '../library/Library';
import type { Ports } from '../ports/Ports';
import { SAVE_FAILED } from './messageOf';
import { mirror } from './mirror';
import type { Notices } from './Notices';

export class SettingsStore {
  private stored;

  constructor(private app: { ports: Ports; library: Library; notices: Notices }) {
    this.stored = mirror(app.library.settings.value$);
  }

  get current(): Settings {
    return this.stored.get();
  }

  /** The currency of new amounts. */
  get currency(): string {
    return this.current.currency ?? this.app.ports.regionCurrency();
  }

  change(changes: Partial<Settings>) {
    this.app.notices.watch(this.app.library.settings.update(changes), SAVE_FAILED);
  }
}
