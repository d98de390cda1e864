import { View } from 'react-native';

const CORNERS = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

/** Four corners in a receipt's shape. The whole picture is read, so aiming need not be exact. */
export function FrameGuide() {
  return (
    <View className="w-3/4 max-w-sm flex-1">
      {CORNERS.map((corner) => (
        <View key={corner} className={`absolute h-12 w-12 border-primary-300 ${corner}`} />
      ))}
    </View>
  );
}
