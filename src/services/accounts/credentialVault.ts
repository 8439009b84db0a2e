import type { Secrets } from '../../journals/journalAdapter';
import { createChunkedSecureStorage } from '../../platform/storage/chunkedSecureStorage';
import type { SecureStorage } from '../../platform/storage/secureStorage';

export interface CredentialVault {
  /** Null when the account has no stored credentials, as after a restore onto another phone. */
  loadSecrets(accountId: string): Promise<Secrets | null>;
  saveSecrets(accountId: string, secrets: Secrets): Promise<void>;
  deleteSecrets(accountId: string): Promise<void>;
}

export function createCredentialVault(secureStorage: SecureStorage): CredentialVault {
  const storage = createChunkedSecureStorage(secureStorage);
  const getKey = (accountId: string) => `account.${accountId}`;

  return {
    async loadSecrets(accountId) {
      const text = await storage.getItem(getKey(accountId));
      return text === null ? null : (JSON.parse(text) as Secrets);
    },
    saveSecrets: (accountId, secrets) =>
      storage.setItem(getKey(accountId), JSON.stringify(secrets)),
    deleteSecrets: (accountId) => storage.removeItem(getKey(accountId)),
  };
}
