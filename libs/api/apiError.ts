import type { TFunction } from 'i18next';

import type { ApiSchemas } from './types';

/** `offline` means that no call was made. A timeout or a network failure is `unavailable`. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'offline';

export interface ApiError {
  code: ApiErrorCode;
}

/** Returns the sentence that tells a user why a request failed. */
export function getErrorText(
  t: TFunction,
  error: { code?: string } | undefined,
): string {
  switch (error?.code) {
    case 'offline':
      return t('common.errors.offline');
    case 'rate_limited':
      return t('common.errors.rateLimited');
    default:
      return t('common.errors.unavailable');
  }
}
