import type { Services } from '../core/services';

export const INSTALL_ID_HEADER = 'X-Install-Id';
export const INSTALL_ID_KEY = 'installId';

export type InstallIdLoader = () => Promise<string>;

/**
 * Returns a function that gives the install ID from the keychain, and creates it on first use.
 * A failed read rejects and is repeated by the next call: a new ID would lose the subscription.
 */
export function createInstallIdLoader({
  secureStorage,
  device,
}: Pick<Services, 'secureStorage' | 'device'>): InstallIdLoader {
  let pendingInstallId: Promise<string> | null = null;

  async function readOrCreateInstallId(): Promise<string> {
    const storedInstallId = await secureStorage.getItem(INSTALL_ID_KEY);
    if (storedInstallId) {
      return storedInstallId;
    }
    const installId = device.createUuid();
    await secureStorage.setItem(INSTALL_ID_KEY, installId);
    return installId;
  }

  return () => {
    pendingInstallId ??= readOrCreateInstallId().catch(error => {
      pendingInstallId = null;
      throw error;
    });
    return pendingInstallId;
  };
}
