jest.mock('expo-image-picker', () => {
  const { camera, savePicture } = jest.requireActual('../camera');
  return {
    launchImageLibraryAsync: async () => ({
      canceled: false,
      assets: [savePicture('ImagePicker', camera.sees)],
    }),
  };
});
