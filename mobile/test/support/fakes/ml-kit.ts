jest.mock('@react-native-ml-kit/text-recognition', () => {
  const { files } = jest.requireActual('../camera');
  return {
    async recognize(uri: string) {
      const { picture } = files.get(uri);
      const lines = picture?.linesAt[picture.turn ?? 0] ?? [];
      return { blocks: lines.map((line: object) => ({ lines: [line] })) };
    },
  };
});
