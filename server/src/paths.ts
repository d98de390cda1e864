import { fileURLToPath } from 'node:url';

// This file and the bundle in server/dist are equally deep, so one path serves both.
export const WEB_APP_DIR = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));
