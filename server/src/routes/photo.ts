import type { RouteGroup } from './handle';

export const servePhotos: RouteGroup = () => {};
