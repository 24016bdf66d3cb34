/** These bytes are not the ones that were written. Other parts of the file may still be. */
export class DamagedError extends Error {}

export function nullIfDamaged(failure: unknown): null {
  if (failure instanceof DamagedError) return null;
  throw failure;
}
