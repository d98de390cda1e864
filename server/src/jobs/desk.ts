import { refreshTally } from '../services/desk/tally';
import type { Job } from './job';

export const DESK_JOBS: Job[] = [{ run: refreshTally, everySeconds: 15 }];
