import { partyRoutes } from '@loyalty/domain/api/party';
import { listParties, requestParty } from '../services/party';
import { handle, type RouteGroup } from './handle';

export const serveParties: RouteGroup = (app, ctx) => {
  handle(app, partyRoutes.request, ({ caller, body }) =>
    requestParty(ctx, { ...body, memberId: caller.id }),
  );
  handle(app, partyRoutes.list, ({ caller, query }) =>
    listParties(ctx, { ...query, memberId: caller.id }),
  );
};
