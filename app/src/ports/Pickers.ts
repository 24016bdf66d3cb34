import type { ByteSink, ByteSource } from './bytes';

/** A file from outside the app. Its name and extension may be untrue. */
export interface PickedFile {
  name: string;
  size: number;
  /** ISO, where the system knows it. */
  modifiedAt: string | null;
  /** The picker has already copied it to the app's disk, so `bringTo` needs no more room. */
  isCopied?: boolean;
  open(): Promise<ByteSource>;
  /** Brings its bytes to a path of `Files` by the quickest way. It cannot be opened afterwards. */
  bringTo(path: string, signal: AbortSignal): Promise<void>;
  /** Removes any copy that the picker made. */
  release(): Promise<void>;
}

/** The system's pickers, none of which needs a permission. Cancelling gives nothing. */
export interface Pickers {
  pickMedia(): Promise<PickedFile[]>;
  pickFile(): Promise<PickedFile | null>;
  /** A new file in a place of the user's choosing. A browser allows this only just after a press. */
  pickDestination(suggestedName: string, mimeType: string): Promise<ByteSink | null>;
  /** Where files can be dropped on the window. Returns a function that stops listening. */
  onDrop?(listener: { hover(over: boolean): void; drop(files: PickedFile[]): void }): () => void;
}
