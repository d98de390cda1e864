import type { Job } from './job';

export const PHOTO_JOBS: Job[] = [];
