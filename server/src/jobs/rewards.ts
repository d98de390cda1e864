import { refundExpiredCodes } from '../services/redemption-expiry';
import type { Job } from './job';

export const REWARD_JOBS: Job[] = [{ run: refundExpiredCodes, everySeconds: 10 }];
