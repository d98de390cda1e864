module.exports = {
  dependencies: {
    // Its Android half talks to Google's hosted Wallet API; there the pass is opened as a file.
    'react-native-wallet-manager': { platforms: { android: null } },
  },
};
