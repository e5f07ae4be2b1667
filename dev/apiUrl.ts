/** Returns the dev server's address. It runs on the computer that serves the bundle. */
export function getDevApiUrl(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}
