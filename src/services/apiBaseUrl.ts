/** Validates the address that the build supplied, and removes its trailing slashes. */
export function parseApiBaseUrl(value: string | undefined): string {
  const baseUrl = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(baseUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_BASE_URL must be an https:// URL without credentials or a query, received ${JSON.stringify(value)}`,
    );
  }
  return baseUrl;
}
