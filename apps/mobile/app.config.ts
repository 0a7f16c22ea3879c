import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Flatleaf',
  slug: 'flatleaf',
  scheme: 'flatleaf',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
