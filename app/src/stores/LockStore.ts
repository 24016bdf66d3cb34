import { action, makeAutoObservable, reaction, runInAction } from 'mobx';
import type { Library } from '../library/Library';
import type { Authentication } from '../ports/DeviceLock';
import type { AppPhase } from '../ports/Lifecycle';
import type { Ports } from '../ports/Ports';
import type { Dialogs } from './Dialogs';
import { mirror } from './mirror';
import type { Notices } from './Notices';

/** A picker or share sheet left open for longer than this counts as leaving the app. */
const SYSTEM_UI_GRACE_MS = 5 * 60_000;

/** Decides when locked projects open and close. The library is what enforces it. */
export class LockStore {
  private phase: AppPhase = 'active';
  private leftAt: number | null = null;
  private systemUiCount = 0;
  private prompt: symbol | null = null;
  /** A project's id, once for each screen that shows it. */
  private holds: string[] = [];
  private visitScreens = new Set<() => void>();
  private openIds;
  private projects;

  constructor(private app: { ports: Ports; library: Library; notices: Notices; dialogs: Dialogs }) {
    this.openIds = mirror(app.library.locks.open$);
    this.projects = mirror(app.library.projects.all$);
    makeAutoObservable<this, 'app'>(this, { app: false });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    const { ports, notices } = this.app;
    const stopListening = ports.lifecycle.onChange((phase) => this.enter(phase));
    const stopShielding = reaction(
      () => this.anyOpen,
      (on) => notices.watch(ports.deviceLock.shieldScreen(on)),
    );
    return () => {
      stopListening();
      stopShielding();
    };
  }

  private get anyOpen(): boolean {
    return this.openIds.get().size > 0 || this.visitScreens.size > 0;
  }

  get covered(): boolean {
    return this.anyOpen && (this.phase !== 'active' || this.systemUiCount > 0);
  }

  /** Locked, and not opened by authentication. */
  isClosed(projectId: string): boolean {
    const locked = this.projects.get().some(({ id, locked }) => id === projectId && locked);
    return locked && !this.openIds.get().has(projectId);
  }

  async unlock(projectIds: readonly string[], reason: string): Promise<boolean> {
    const answer = await this.prompting(() => this.app.library.locks.unlock(projectIds, reason));
    if (answer === 'unavailable') {
      this.app.dialogs.report('Screen lock needed', [
        'This device no longer has a screen lock, so locked projects stay locked. Set one again and they will open.',
      ]);
    }
    return answer === 'passed';
  }

  /** Opens the projects for the length of one task. Gives undefined if the user does not pass. */
  async authorised<T>(
    projectIds: readonly string[],
    reason: string,
    task: () => Promise<T>,
  ): Promise<T | undefined> {
    const closed = projectIds.filter((id) => this.isClosed(id));
    if (!(await this.unlock(closed, reason))) return undefined;
    try {
      return await task();
    } finally {
      this.app.library.locks.relock(closed);
    }
  }

  /** Wraps a picker or share sheet, which may send the app to the background without the user leaving. */
  async whileSystemUi<T>(show: () => Promise<T>): Promise<T> {
    this.systemUiCount++;
    try {
      return await show();
    } finally {
      runInAction(() => this.systemUiCount--);
    }
  }

  /** Returns a function that lets go. The project locks again when the last of its screens does. */
  hold(projectId: string): () => void {
    this.holds.push(projectId);
    return action(() => {
      this.holds.splice(this.holds.indexOf(projectId), 1);
      if (!this.holds.includes(projectId)) this.app.library.locks.relock([projectId]);
    });
  }

  /** Gives a closed project's newest shots the same cover as an open one, until the returned function is called. */
  showVisit(onVisitEnd: () => void): () => void {
    this.visitScreens.add(onVisitEnd);
    return action(() => void this.visitScreens.delete(onVisitEnd));
  }

  /** Only the newest prompt counts, so that one which never answers cannot hold the lock open. */
  private async prompting(ask: () => Promise<Authentication>): Promise<Authentication> {
    const prompt = Symbol();
    this.prompt = prompt;
    try {
      return await ask();
    } finally {
      runInAction(() => {
        if (this.prompt === prompt) this.prompt = null;
      });
    }
  }

  private enter(phase: AppPhase) {
    const now = this.app.ports.now().getTime();
    const excused = this.systemUiCount > 0 || this.prompt !== null;
    const overstayed = this.leftAt !== null && Math.abs(now - this.leftAt) > SYSTEM_UI_GRACE_MS;
    if (phase === 'background' ? !excused : overstayed) this.leaveApp();
    this.leftAt = phase === 'background' ? now : null;
    this.phase = phase;
  }

  private leaveApp() {
    if (this.anyOpen) this.app.dialogs.cancelAll();
    this.app.library.locks.relock([...this.openIds.get()]);
    this.app.library.locks.endVisit();
    for (const onVisitEnd of this.visitScreens) onVisitEnd();
  }
}
