import { ledgerRoutes } from '@loyalty/domain/api/ledger';
import { memberRoutes } from '@loyalty/domain/api/member';
import { listLedger } from '../services/ledger';
import { getMember } from '../services/member';
import { handle, type RouteGroup } from './handle';

export const serveMember: RouteGroup = (app, ctx) => {
  handle(app, memberRoutes.me, ({ caller }) => getMember(ctx, { memberId: caller.id }));
  handle(app, ledgerRoutes.list, ({ caller, query }) =>
    listLedger(ctx, { ...query, memberId: caller.id }),
  );
};
