/** A hardware keyboard. */
export interface Keys {
  /**
   * `key` is as in the DOM's `KeyboardEvent`. A key that a focused control or an open sheet
   * would use is left to it. Returns a function that stops listening.
   */
  onPress(key: string, listener: (shifted: boolean) => void): () => void;
}
