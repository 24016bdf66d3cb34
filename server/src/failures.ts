/** One line. A refused connection to a name with several addresses is an `AggregateError` with no message. */
export function reasonOf(failure: unknown): string {
  if (failure instanceof AggregateError) return reasonOf(failure.errors[0]);
  return failure instanceof Error ? failure.message : String(failure);
}

export function exitWith(failure: unknown): never {
  console.error(reasonOf(failure));
  process.exit(1);
}
