import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the API's address to app.json. Evaluating the config fails unless the address is HTTPS. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL, got "${apiUrl}". For development, run "npm run dev".`,
    );
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
