import { createProgress } from '@gluestack-ui/core/progress/creator';
import { View } from 'react-native';

const ProgressRoot = createProgress({ Root: View, FilledTrack: View });

export function Progress({ label, value, max }: { label: string; value: number; max: number }) {
  // Rounded down, so that the bar is full only when the goal is met.
  const percent = max > 0 ? Math.floor((value / max) * 100) : 100;
  return (
    <ProgressRoot
      aria-label={label}
      value={percent}
      tabIndex={-1}
      className="h-2 overflow-hidden rounded-full bg-background-200"
    >
      <ProgressRoot.FilledTrack className="rounded-full bg-primary-600" />
    </ProgressRoot>
  );
}
