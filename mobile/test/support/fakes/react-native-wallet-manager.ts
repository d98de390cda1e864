jest.mock('react-native-wallet-manager/lib/commonjs/specs/NativeWalletManager', () => ({
  __esModule: true,
  default: { addPassFromUrl: jest.fn(), removePass: jest.fn() },
}));
