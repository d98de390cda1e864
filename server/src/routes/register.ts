import type { RouteGroup } from './handle';

export const serveRegister: RouteGroup = () => {};
