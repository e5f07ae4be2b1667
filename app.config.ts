import type { ConfigContext, ExpoConfig } from 'expo/config';

function readHttpsUrl(variableName: string): string {
  const url = process.env[variableName] ?? '';
  if (!URL.canParse(url) || new URL(url).protocol !== 'https:') {
    throw new Error(
      `${variableName} must be an https:// URL, got "${url}". For development, run "npm run dev".`,
    );
  }
  return url;
}

function readOptionalHttpsUrl(variableName: string): string | undefined {
  return process.env[variableName] ? readHttpsUrl(variableName) : undefined;
}

/** Adds the operator's addresses to app.json. Evaluating the config fails unless they are HTTPS. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const extra = {
    ...config.extra,
    apiUrl: readHttpsUrl('EXPO_PUBLIC_API_URL'),
    termsUrl: readOptionalHttpsUrl('EXPO_PUBLIC_TERMS_URL'),
    privacyUrl: readOptionalHttpsUrl('EXPO_PUBLIC_PRIVACY_URL'),
  };
  return { ...config, extra };
}
