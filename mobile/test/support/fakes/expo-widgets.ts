jest.mock('expo-widgets/build/ExpoWidgets', () => {
  const { homeScreen } = jest.requireActual('../home-screen');
  class Widget {
    constructor(_name: string, layout: string) {
      homeScreen.layout = layout;
    }
    updateTimeline(entries: object[]) {
      homeScreen.timeline = entries;
    }
  }
  return { __esModule: true, default: { Widget } };
});

// The app never calls these: the layout that names them runs in the widget's own process.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
