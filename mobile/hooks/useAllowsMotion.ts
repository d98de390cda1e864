import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** False where the system is set to reduce motion. */
export function useAllowsMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced), []);
  return !isReduced;
}
