/** The dev server runs on the same host as Metro; the launcher supplies its port. */
export function getDevApiBaseUrl(metroUrl: string): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';
  return `http://${new URL(metroUrl).hostname}:${port}`;
}
