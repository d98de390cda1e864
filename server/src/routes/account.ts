import type { RouteGroup } from './handle';

export const serveAccount: RouteGroup = () => {};
