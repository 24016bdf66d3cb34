/** `unavailable` means that the device has no screen lock to check against. */
export type Authentication = 'passed' | 'cancelled' | 'unavailable';

/** The device's own check of its owner: face, finger or passcode. */
export interface DeviceLock {
  isAvailable(): Promise<boolean>;
  /** Called before a project is locked. Prompts only where later checks need setting up. */
  enrol(): Promise<Authentication>;
  /** A new call replaces a prompt that has not answered. */
  authenticate(reason: string): Promise<Authentication>;
  /** While on, the app switcher shows nothing of the app. Turning it off drops cached pictures. */
  shieldScreen(on: boolean): Promise<void>;
}
