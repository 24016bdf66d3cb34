/** `inactive` is on screen but not in use, as under a system prompt or in the app switcher. */
export type AppPhase = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Returns a function that stops listening. */
  onChange(listener: (phase: AppPhase) => void): () => void;
}
