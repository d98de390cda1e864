import { VENDOR_FILES } from '@/web-vendor/files';

/** Expo does not prefix addresses into public/ with the path that the web app is served under. */
export const vendorUrl = (file: keyof typeof VENDOR_FILES): string =>
  `${process.env.EXPO_BASE_URL ?? ''}/vendor/${VENDOR_FILES[file]}`;
