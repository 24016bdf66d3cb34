import { UserError } from '../../domain/errors';

/** For a failure that is shown in place, and not as a toast. */
export function messageOf(failure: unknown): string {
  if (failure instanceof UserError) return failure.message;
  console.warn(failure);
  return "That didn't work. Try again.";
}
