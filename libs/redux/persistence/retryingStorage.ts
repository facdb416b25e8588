import type { KeyValueStorage } from '../../core/services';

export interface RetryingStorage extends KeyValueStorage {
  retryFailedWrites(): Promise<void>;
}

/**
 * Wraps `storage` so that a failed write loses nothing while the app runs: `setItem` resolves,
 * `onWriteFailure` is called, and the value stays readable until a retry stores it.
 */
export function createRetryingStorage(
  storage: KeyValueStorage,
  onWriteFailure: () => void,
): RetryingStorage {
  const unsavedValues = new Map<string, string>();
  const failedKeys = new Set<string>();

  async function setItem(key: string, value: string): Promise<void> {
    unsavedValues.set(key, value);
    failedKeys.delete(key);
    try {
      await storage.setItem(key, value);
      if (unsavedValues.get(key) === value) {
        unsavedValues.delete(key);
      }
    } catch {
      failedKeys.add(key);
      onWriteFailure();
    }
  }

  return {
    setItem,
    getItem: async key => unsavedValues.get(key) ?? storage.getItem(key),
    getAllKeys: async () => [
      ...new Set([...(await storage.getAllKeys()), ...unsavedValues.keys()]),
    ],
    removeItem(key) {
      unsavedValues.delete(key);
      return storage.removeItem(key);
    },
    async retryFailedWrites() {
      const failedWrites = [...unsavedValues].filter(([key]) =>
        failedKeys.has(key),
      );
      await Promise.all(
        failedWrites.map(([key, value]) => setItem(key, value)),
      );
    },
  };
}
