export interface SharedFile {
  /** A path of `Files`. */
  path: string;
  /** The name that the receiver sees. */
  name: string;
  mimeType: string;
}

/** The system's share sheet, or a download where a browser has none. */
export interface Share {
  /** A browser opens its share sheet only just after a press. True if the last one is too old. */
  needsFreshPress?(): boolean;
  /** Takes the files over: they are gone from their paths afterwards. Dismissal is no failure. */
  send(files: SharedFile[]): Promise<void>;
  /** Removes what earlier sends had to keep for a receiver that reads late. */
  sweep(): Promise<void>;
}
