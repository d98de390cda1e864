import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import { Settings } from 'react-native';
import { spokenBalanceKey, widgetName } from '@/constants/native.json';
import { widgetFace, type WidgetFace } from './face';
import type { BalanceSummary } from './summary';

// The directive turns this function into source text for the widget's own process, where it can
// reach only its arguments and @expo/ui. The system's placeholder passes it no props.
const PointsWidget = (face: Partial<WidgetFace>, environment: WidgetEnvironment) => {
  'widget';
  // A tinted home screen paints every opaque shape alike, which would hide the text.
  const mode = environment.widgetRenderingMode;
  const filled = mode !== 'accented' && mode !== 'vibrant';
  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[
        padding({ all: 16 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        foregroundStyle('#FFFFFF'),
        background((filled && face.color) || '#00000000'),
        widgetURL(face.homeUrl || ''),
      ]}
    >
      <Text modifiers={[font({ size: 13, weight: 'semibold' }), lineLimit(2)]}>{face.title}</Text>
      <Spacer />
      <Text modifiers={[font({ size: face.headlineSize, weight: 'bold' }), lineLimit(1)]}>
        {face.headline}
      </Text>
      <Text modifiers={[font({ size: 14 }), lineLimit(1)]}>{face.caption}</Text>
    </VStack>
  );
};

const widget = createWidget(widgetName, PointsWidget);

/** iOS draws the widget from what was last stored, without running the app. */
export function registerWidget(): void {}

export async function showOnHomeScreen(summary: BalanceSummary): Promise<void> {
  // Read by plugins/ShowBalanceIntent.swift.
  Settings.set({ [spokenBalanceKey]: summary.sentence });
  widget.updateSnapshot(widgetFace(summary));
}
