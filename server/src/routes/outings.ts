import type { RouteGroup } from './handle';

export const serveOutings: RouteGroup = () => {};
