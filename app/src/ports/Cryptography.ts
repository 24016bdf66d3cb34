type Bytes = Uint8Array<ArrayBuffer>;

/** The primitives that checksums and the age format need. They are native on phones. */
export interface Cryptography {
  randomBytes(length: number): Bytes;
  /** The digest is lower-case hex. */
  createSha256(): { update(bytes: Bytes): Promise<void>; digest(): Promise<string> };
  hmacSha256(key: Bytes, message: Bytes): Promise<Bytes>;
  /** 32 bytes. */
  hkdfSha256(key: Bytes, salt: Bytes, info: string): Promise<Bytes>;
  /** 32 bytes, with N = 2^logN, r = 8 and p = 1. */
  scrypt(passphrase: Bytes, salt: Bytes, logN: number): Promise<Bytes>;
  /** ChaCha20-Poly1305 on each chunk, with the tag after it. Many at once, to keep calls few. */
  seal(key: Bytes, chunks: { nonce: Bytes; bytes: Bytes }[]): Promise<Bytes[]>;
  /** The reverse of `seal`. Null if any tag is wrong. */
  unseal(key: Bytes, chunks: { nonce: Bytes; bytes: Bytes }[]): Promise<Bytes[] | null>;
}
