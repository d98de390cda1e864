/** The one source of time, in epoch milliseconds. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: Date.now };

export const fixedClock = (at: number): Clock => ({ now: () => at });

export interface SettableClock extends Clock {
  set(at: number): void;
}

/** Keeps ticking from wherever it is set. For the demo and for tests. */
export function settableClock(): SettableClock {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set: (at) => (offset = at - Date.now()),
  };
}
