jest.mock('expo-network', () => {
  const { device } = jest.requireActual('../device');
  return {
    getNetworkStateAsync: async () => ({ isConnected: device.isOnline }),
    addNetworkStateListener(listener: unknown) {
      device.networkListeners.add(listener);
      return { remove: () => device.networkListeners.delete(listener) };
    },
  };
});
