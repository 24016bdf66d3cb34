/** A failure whose message is written for the user: it names the cause and a way forward. */
export class UserError extends Error {}

export class LockedError extends UserError {
  constructor() {
    super('This project is locked. Unlock it and try again.');
  }
}

export class DiskFullError extends UserError {
  constructor(options?: ErrorOptions) {
    super('This device is out of space. Free some and try again.', options);
  }
}

/** The file is damaged, or of a kind that this device cannot decode. */
export class UnreadableMediaError extends UserError {
  constructor(options?: ErrorOptions) {
    super('The file is damaged, or this device cannot read its format.', options);
  }
}

export function unreadable(cause: unknown): never {
  throw new UnreadableMediaError({ cause });
}
