jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => {
  const { homeScreen } = jest.requireActual('../home-screen');
  return {
    AndroidWidget: {
      getWidgetInfo: async (widgetName: string) =>
        homeScreen.widgetIds.map((widgetId: number) => ({ widgetName, widgetId })),
      drawWidgetById: (trees: object) => void (homeScreen.drawn = trees),
    },
  };
});
