import { action, makeAutoObservable, reaction, runInAction } from 'mobx';
import type { AppPhase } from '../ports/Lifecycle';
import type { Core } from './createStores';
import { mirror } from './mirror';

/** A picker or share sheet left open for longer than this counts as leaving the app. */
const SYSTEM_UI_GRACE_MS = 5 * 60_000;
/** Once it closes, the app is back within this, unless a share went on into another app. */
const RETURN_GRACE_MS = 2000;

/** Decides when locked projects open and close. The library is what enforces it. */
export class LockStore {
  private absence: { since: number; excusedMs: number } | null = null;
  private leftWhileOpen = false;
  private systemUiCount = 0;
  private prompt: symbol | null = null;
  /** A project's id, once for each screen that shows it. */
  private holds: string[] = [];
  private visitScreens = new Set<() => void>();
  private openIds;
  private projects;

  constructor(private app: Omit<Core, 'settings' | 'locks'>) {
    this.openIds = mirror(app.library.locks.open$);
    this.projects = mirror(app.library.projects.all$);
    makeAutoObservable<this, 'app'>(this, { app: false });
  }

  /** Returns a function that stops it. */
  start(): () => void {
    const { ports, notices, presence } = this.app;
    const stopListening = reaction(
      () => presence.phase,
      (phase) => this.enter(phase),
    );
    const stopShielding = reaction(
      // Android draws nothing in the background, so its last frame needs the shield until the app is back.
      () => this.anyOpen || this.leftWhileOpen,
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

  get systemUiShown(): boolean {
    return this.systemUiCount > 0;
  }

  get covered(): boolean {
    return this.anyOpen && (this.app.presence.phase !== 'active' || this.systemUiShown);
  }

  /** Locked, and not opened by authentication. */
  isClosed(projectId: string): boolean {
    const locked = this.projects.get().some(({ id, locked }) => id === projectId && locked);
    return locked && !this.openIds.get().has(projectId);
  }

  async unlock(projectIds: readonly string[], reason: string): Promise<boolean> {
    const answer = await this.whilePrompt(() => this.app.library.locks.unlock(projectIds, reason));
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
    task: () => T | Promise<T>,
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
      runInAction(() => {
        this.systemUiCount--;
        this.expectReturn();
      });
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

  /** Wraps a system prompt. Only the newest counts, so that one which never answers cannot hold the lock open. */
  async whilePrompt<T>(ask: () => Promise<T>): Promise<T> {
    const prompt = Symbol();
    this.prompt = prompt;
    try {
      return await ask();
    } finally {
      runInAction(() => {
        if (this.prompt === prompt) this.prompt = null;
        this.expectReturn();
      });
    }
  }

  private enter(phase: AppPhase) {
    this.leftWhileOpen = phase !== 'active' && (this.leftWhileOpen || this.anyOpen);
    if (phase !== 'background') this.endAbsence();
    else if (this.systemUiShown || this.prompt) this.excuseAbsence(SYSTEM_UI_GRACE_MS);
    else this.leaveApp();
  }

  private expectReturn() {
    if (this.absence) this.excuseAbsence(RETURN_GRACE_MS);
  }

  private excuseAbsence(excusedMs: number) {
    this.endAbsence();
    this.absence = { since: this.app.ports.now().getTime(), excusedMs };
  }

  private endAbsence() {
    const { absence } = this;
    this.absence = null;
    if (absence && Math.abs(this.app.ports.now().getTime() - absence.since) > absence.excusedMs)
      this.leaveApp();
  }

  private leaveApp() {
    if (this.anyOpen) this.app.dialogs.cancelQuestions();
    this.app.library.locks.relock([...this.openIds.get()]);
    this.app.library.locks.endVisit();
    for (const onVisitEnd of this.visitScreens) onVisitEnd();
  }
}
