import { UserError } from '../domain/errors';

export const SAVE_FAILED = "Couldn't save; try again";

/** A `UserError` as it is, and the fallback for any other failure. */
export function messageOf(failure: unknown, fallback = "That didn't work; try again"): string {
  if (failure instanceof UserError) return failure.message;
  console.warn(failure);
  return fallback;
}
