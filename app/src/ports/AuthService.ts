export interface Account {
  uid: string;
  email: string;
}

/** Whatever the server refuses, or fails to answer, rejects with a `UserError`. */
export interface AuthService {
  /** Why this build has no accounts, if it has none. */
  unavailable: string | null;
  signUp(email: string, password: string): Promise<void>;
  signIn(email: string, password: string): Promise<void>;
  /** Works offline. */
  signOut(): Promise<void>;
  sendResetCode(email: string): Promise<void>;
  /** Signs in here, and out everywhere else. */
  resetPassword(email: string, code: string, password: string): Promise<void>;
  deleteAccount(password: string): Promise<void>;
  /** The session token, or null when signed out. */
  getToken(): Promise<string | null>;
  /** Calls back once the account is known, and at each change. Returns a function that stops listening. */
  onAuthChange(callback: (account: Account | null) => void): () => void;
}
