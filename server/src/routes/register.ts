import { registerRoutes } from '@loyalty/domain/api/register';
import { getRegisterStatus } from '../services/register';
import { handle, type RouteGroup } from './handle';

export const serveRegister: RouteGroup = (app, ctx) => {
  handle(app, registerRoutes.status, () => getRegisterStatus(ctx));
};
