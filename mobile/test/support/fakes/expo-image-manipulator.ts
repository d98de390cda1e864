jest.mock('expo-image-manipulator', () => {
  const { files, savePicture } = jest.requireActual('../camera');

  function manipulate(uri: string) {
    let picture = files.get(uri).picture;
    const context = {
      resize(size: object) {
        picture = { ...picture, ...size };
        return context;
      },
      rotate(degrees: number) {
        const swapped = degrees % 180 ? { width: picture.height, height: picture.width } : {};
        picture = { ...picture, ...swapped, turn: ((picture.turn ?? 0) + degrees) % 360 };
        return context;
      },
      async renderAsync() {
        const rendered = picture;
        const saveAsync = async () => savePicture('ImageManipulator', rendered);
        return { ...rendered, saveAsync, release() {} };
      },
      release() {},
    };
    return context;
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});
