import swagger from '@fastify/swagger';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import type { Context } from './context';
import { notFound } from './errors';
import { serveAccount } from './routes/account';
import { serveAuth } from './routes/auth';
import { serveChecks } from './routes/check';
import { serveClaims } from './routes/claim';
import { serveDesk } from './routes/desk';
import { answerFailure } from './routes/failures';
import { enforceAccess, type RouteGroup } from './routes/handle';
import { setCommonHeaders } from './routes/headers';
import { serveMember } from './routes/member';
import { serveOutings } from './routes/outings';
import { servePhotos } from './routes/photo';
import { serveRegister } from './routes/register';
import { serveRewards } from './routes/rewards';
import { validateWithZod } from './routes/validation';
import { serveVenue } from './routes/venue';
import { serveWallet } from './routes/wallet';
import { serveWebApp } from './routes/web-app';

const MAX_BODY_BYTES = 64 * 1024;

const API: RouteGroup[] = [
  serveVenue,
  serveAuth,
  serveMember,
  serveAccount,
  serveClaims,
  servePhotos,
  serveChecks,
  serveRegister,
  serveDesk,
  serveRewards,
  serveOutings,
  serveWallet,
];

/** `extras` are routes that a real venue does not have, such as the demo's. */
export async function buildApp(ctx: Context, extras: RouteGroup[] = []): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    // Addresses can hold codes and names.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: ctx.settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: answerFailure,
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Restaurant Loyalty', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  setCommonHeaders(app, ctx);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler((request, reply) => answerFailure(notFound('address'), request, reply));
  validateWithZod(app);
  enforceAccess(app, ctx);

  for (const serve of [...API, ...extras]) serve(app, ctx);
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
  await serveWebApp(app);
  return app;
}
