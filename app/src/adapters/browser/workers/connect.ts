import { transferHandlers } from 'comlink';
import { DiskFullError, UnreadableMediaError } from '../../../domain/errors';

// Comlink would deliver every error as a plain one, and callers tell these two apart by class.
const KEPT_ERRORS = [DiskFullError, UnreadableMediaError];
const plainThrow = transferHandlers.get('throw');

if (plainThrow) {
  transferHandlers.set('throw', {
    canHandle: (value): value is { value: unknown } => plainThrow.canHandle(value),
    serialize: (thrown: { value: unknown }) => [
      {
        kept: KEPT_ERRORS.findIndex((kind) => thrown.value instanceof kind),
        plain: plainThrow.serialize(thrown)[0],
      },
      [],
    ],
    deserialize: ({ kept, plain }: { kept: number; plain: unknown }) => {
      const Kept = KEPT_ERRORS[kept];
      if (Kept) throw new Kept();
      return plainThrow.deserialize(plain);
    },
  });
}

export { expose, transfer, wrap, type Remote } from 'comlink';
