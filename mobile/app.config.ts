import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Loyalty',
  slug: 'loyalty',
  scheme: 'loyalty',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { baseUrl: '/app', typedRoutes: true },
  extra: {
    apiUrl: process.env.API_URL ?? 'http://127.0.0.1:3000',
    venueName: process.env.VENUE_NAME ?? 'Loyalty',
  },
};

export default config;
