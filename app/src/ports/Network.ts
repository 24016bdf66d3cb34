export interface Network {
  /** Calls back once the state is known, and at each change. Returns a function that stops listening. */
  onChange(listener: (isOnline: boolean) => void): () => void;
}
