import type { Job } from './job';

export const REWARD_JOBS: Job[] = [];
