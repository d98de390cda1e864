import { authRoutes } from '@loyalty/domain/api/auth';
import { signIn, signUp } from '../services/auth';
import { endSession } from '../services/session';
import { handle, type RouteGroup } from './handle';

export const serveAuth: RouteGroup = (app, ctx) => {
  handle(app, authRoutes.signUp, ({ body, request }) =>
    signUp(ctx, { ...body, address: request.ip }),
  );
  handle(app, authRoutes.signIn, ({ body, request }) =>
    signIn(ctx, { ...body, address: request.ip }),
  );
  handle(app, authRoutes.signOut, ({ caller }) => endSession(ctx, caller));
};
