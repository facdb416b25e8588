import type { InstallIdLoader } from '../api/installId';
import type { Services } from '../core/services';
import type { RetryingStorage } from './persistence/retryingStorage';

/** The third argument of every thunk. */
export interface ThunkDependencies {
  services: Services;
  /** Use this instead of `services.storage`, so that a failed write is reported and retried. */
  storage: RetryingStorage;
  loadInstallId: InstallIdLoader;
}
