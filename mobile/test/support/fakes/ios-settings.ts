jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => {
  const { homeScreen } = jest.requireActual('../home-screen');
  return {
    __esModule: true,
    default: {
      getConstants: () => ({ settings: {} }),
      setValues: (values: object) => Object.assign(homeScreen.defaults, values),
    },
  };
});
