jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
