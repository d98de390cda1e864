import type { RouteGroup } from './handle';

export const serveDesk: RouteGroup = () => {};
