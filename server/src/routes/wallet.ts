import type { RouteGroup } from './handle';

export const serveWallet: RouteGroup = () => {};
