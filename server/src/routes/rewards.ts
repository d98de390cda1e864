import type { RouteGroup } from './handle';

export const serveRewards: RouteGroup = () => {};
