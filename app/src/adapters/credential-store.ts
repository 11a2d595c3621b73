/** The platform's encrypted store. A rejection means that the store is locked or busy, and can be retried. */
export interface CredentialStore {
  getSecret: (key: string) => Promise<string | null>;
  setSecret: (key: string, secret: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}
