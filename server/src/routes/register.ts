import { registerRoutes } from '@loyalty/domain/api/register';
import { getRegisterStatus } from '../services/register';
import { handle, type RouteGroup } from './handle';
import { serveImports } from './register-imports';
import { serveNotices } from './register-notices';

export const serveRegister: RouteGroup = (app, ctx) => {
  handle(app, registerRoutes.status, () => getRegisterStatus(ctx));
  serveNotices(app, ctx);
  serveImports(app, ctx);
};
