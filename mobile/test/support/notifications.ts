interface Shown {
  id: string;
  title: string;
  body: string;
  data: { path: string };
}

/** The pretend phone's notification centre. */
export const notifications = {
  isAllowed: false,
  /** What the member answers when asked. */
  wouldAllow: true,
  timesAsked: 0,
  scheduled: new Map<string, Shown & { trigger: Record<string, any> }>(),
  showing: [] as Shown[],
};
