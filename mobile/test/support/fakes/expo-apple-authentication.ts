jest.mock('expo-apple-authentication/build/ExpoAppleAuthentication', () => ({
  __esModule: true,
  default: {
    requestAsync: jest.requireActual('../apple-sheet').appleSheet.show,
    formatFullName: ({ givenName, familyName }: Record<string, string | null>) =>
      [givenName, familyName].filter(Boolean).join(' '),
  },
}));

jest.mock('expo-apple-authentication/build/ExpoAppleAuthenticationButton', () => ({
  __esModule: true,
  default: 'AppleButton',
}));
