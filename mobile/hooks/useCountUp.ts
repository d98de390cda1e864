import { useEffect, useState } from 'react';

const DURATION_MS = 900;

/** Runs from zero up to `target`, slowing as it arrives. */
export function useCountUp(target: number, isMoving: boolean): number {
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isMoving) return;
    const start = performance.now();
    let frame = requestAnimationFrame(function step() {
      const elapsed = Math.min(1, (performance.now() - start) / DURATION_MS);
      setProgress(1 - (1 - elapsed) ** 3);
      if (elapsed < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [isMoving]);

  return isMoving ? Math.round(target * progress) : target;
}
