import { deleteOldPhotos } from '../services/photo';
import type { Job } from './job';

export const PHOTO_JOBS: Job[] = [{ run: deleteOldPhotos, everySeconds: 600 }];
