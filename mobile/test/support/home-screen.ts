import { execFileSync } from 'node:child_process';
import path from 'node:path';
import vm from 'node:vm';

/** What the pretend phone keeps outside the app, written by the fakes of the native modules. */
export const homeScreen = {
  /** iOS: the app group's storage, and the defaults that the Siri intent reads. */
  layout: '',
  timeline: [] as { timestamp: number; props: object }[],
  defaults: {} as Record<string, unknown>,
  /** Android: the installed widgets, and the last tree drawn. */
  widgetIds: [1],
  drawn: undefined as { light: object } | undefined,
};

interface WidgetNode {
  props?: { text?: string; children?: WidgetNode | WidgetNode[] };
  children?: WidgetNode[];
}

export const textsOf = (node: WidgetNode | null | undefined): string[] =>
  node?.props?.text
    ? [node.props.text]
    : [node?.children ?? node?.props?.children ?? []].flat().flatMap(textsOf);

const RUNTIME = path.join(path.dirname(require.resolve('expo-widgets/package.json')), 'bundle');

/** What the library's own Metro config puts in place of these modules. */
const STUBS: Record<string, string> = {
  expo: 'expo-module-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
};
const loadStub = (name: string) =>
  STUBS[name] ? jest.requireActual(`${RUNTIME}/${STUBS[name]}`) : {};

/** The script that expo-widgets runs in the widget's process. */
const bundleRuntime = () =>
  execFileSync(
    require.resolve('esbuild/bin/esbuild'),
    [
      `${RUNTIME}/index.ts`,
      ...['--bundle', '--jsx=automatic', '--tsconfig-raw={}', '--log-level=error'],
      ...['expo', 'react', 'react-native'].map((name) => `--external:${name}`),
    ],
    { encoding: 'utf8' },
  );
let runtime: string | undefined;

/** Evaluates the stored layout in an empty context, as the iOS widget does at each refresh. */
export function renderIosWidget(props = homeScreen.timeline[0]?.props, mode = 'fullColor') {
  const context = vm.createContext({ require: loadStub });
  vm.runInContext((runtime ??= bundleRuntime()), context);
  context.__expoWidgetLayout = vm.runInContext(`(${homeScreen.layout})`, context);
  return context.__expoWidgetRender(props ?? {}, { widgetRenderingMode: mode });
}
