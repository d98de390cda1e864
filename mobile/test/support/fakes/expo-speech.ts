jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));
