import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { retryAppleRevocations } from '../services/apple';
import { retryPendingClaims } from '../services/claim-lookup';
import { forgetOldAttempts } from '../services/rate-limit';
import { forgetExpiredSessions } from '../services/session';
import { recomputeTiers } from '../services/standing';
import { DESK_JOBS } from './desk';
import type { Job } from './job';
import { PHOTO_JOBS } from './photo';
import { REWARD_JOBS } from './rewards';

const JOBS: Job[] = [
  { run: recomputeTiers, everySeconds: 60 },
  { run: retryPendingClaims, everySeconds: 10 },
  ...REWARD_JOBS,
  ...PHOTO_JOBS,
  ...DESK_JOBS,
  { run: retryAppleRevocations, everySeconds: 600 },
  { run: forgetOldAttempts, everySeconds: 600 },
  { run: forgetExpiredSessions, everySeconds: 3600 },
];

/** For when the clock has been moved. */
export async function runDueJobs(ctx: Context): Promise<void> {
  for (const job of JOBS) await job.run(ctx);
}

/** Starts every job. The function that it returns stops them, letting a running one finish. */
export function startJobs(ctx: Context): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = JOBS.map(async ({ run, everySeconds }) => {
    while (!signal.aborted) {
      await run(ctx).catch((err: unknown) => ctx.log.error({ err, job: run.name }, 'Job failed'));
      await sleep(everySeconds * 1000, undefined, { signal }).catch(() => {});
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
