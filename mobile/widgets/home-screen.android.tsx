import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
} from 'react-native-android-widget';
import { widgetName } from '@/constants/native.json';
import { widgetFace } from './face';
import { readSummary } from './storage';
import type { BalanceSummary } from './summary';

const WHITE = '#FFFFFF';

// The library walks this tree itself, so hooks and class names do not work here.
function drawWidget(summary: BalanceSummary) {
  const face = widgetFace(summary);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.homeUrl }}
      accessibilityLabel={face.sentence}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 14,
        borderRadius: 16,
        backgroundColor: face.color,
      }}
    >
      <TextWidget
        text={face.title}
        maxLines={2}
        truncate="END"
        style={{ color: WHITE, fontSize: 13, fontWeight: '600' }}
      />
      <FlexWidget>
        <TextWidget
          text={face.headline}
          maxLines={1}
          allowFontScaling={false}
          style={{ color: WHITE, fontSize: face.headlineSize, fontWeight: 'bold' }}
        />
        <TextWidget text={face.caption} maxLines={1} style={{ color: WHITE, fontSize: 14 }} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** Android runs this task when the widget is added or resized, even with the app closed. */
export function registerWidget(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => {
    renderWidget(drawWidget(await readSummary()));
  });
}

export const showOnHomeScreen = (summary: BalanceSummary): Promise<void> =>
  requestWidgetUpdate({ widgetName, renderWidget: () => drawWidget(summary) });
