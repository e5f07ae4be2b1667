import type { ExpoConfig } from 'expo/config';

import { expo } from '../app.json';

/** The release app's config, with its asset paths made relative to dev/. */
const releaseConfig: ExpoConfig = JSON.parse(
  JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'),
);

const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ['ios', 'android', 'web'],
  extra: { termsUrl: 'https://example.com/terms', privacyUrl: 'https://example.com/privacy' },
  web: { output: 'single', favicon: releaseConfig.icon },
};

export default config;
