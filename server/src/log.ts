import { pino, type DestinationStream, type Level } from 'pino';

/** An error's other fields can hold a row's values or a store's reply. */
function stackOnly(failure: unknown): object | undefined {
  return failure instanceof Error ? { stack: failure.stack, cause: stackOnly(failure.cause) } : undefined;
}

export const createLog = (level: Level, destination?: DestinationStream) =>
  pino({ level, serializers: { err: stackOnly } }, destination);
