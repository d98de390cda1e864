import { formatCount } from '@loyalty/domain/money';
import { StatusPill } from './StatusPill';

interface PointsPillProps {
  points: number;
  /** A change is signed, green or red. A balance or a cost is a plain amount: teal, or grey if muted. */
  kind?: 'change' | 'amount' | 'muted';
}

export function PointsPill({ points, kind = 'change' }: PointsPillProps) {
  const size = formatCount(Math.abs(points));
  if (kind !== 'change' || points === 0) {
    return <StatusPill label={`${size} pts`} tone={kind === 'amount' ? 'primary' : 'muted'} />;
  }
  return points > 0 ? (
    <StatusPill label={`+${size}`} tone="success" />
  ) : (
    <StatusPill label={`−${size}`} tone="error" />
  );
}
