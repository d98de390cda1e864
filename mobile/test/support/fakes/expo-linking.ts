jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `loyalty://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
