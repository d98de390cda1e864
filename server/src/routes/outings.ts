import { serveBookings } from './booking';
import { serveEvents } from './event';
import type { RouteGroup } from './handle';
import { serveHours } from './hours';
import { serveParties } from './party';

export const serveOutings: RouteGroup = (app, ctx) => {
  for (const serve of [serveEvents, serveBookings, serveParties, serveHours]) serve(app, ctx);
};
