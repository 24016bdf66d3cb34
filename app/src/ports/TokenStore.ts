/** One small secret that outlives a restart. Null is none. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(secret: string | null): Promise<void>;
}
