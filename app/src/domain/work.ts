/** Handed to anything slow. Cancelled work throws the signal's reason. */
export interface Work {
  signal: AbortSignal;
  progress: (done: number, total: number) => void;
}
