/** A file open for reading, of any size. */
export interface ByteSource {
  size: number;
  /** Fewer bytes than asked only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): void;
}

/** A file being written from start to end. Await each call before the next. */
export interface ByteSink {
  /** The caller may reuse the bytes once this resolves. */
  write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
  /** Gives up and removes what was written. */
  abort(): Promise<void>;
}
