jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    scheme: 'loyalty',
    version: '0.1.0',
    extra: jest.requireActual('../device').device.settings,
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
