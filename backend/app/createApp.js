import Fastify from 'fastify';
import { apiRoutes } from '../routes/api.js';
import { webRoutes } from '../routes/web.js';
import { warnOfUntrustedProxy } from './middleware/caller.js';
import { refusal, replyWithError } from './middleware/errorReplies.js';
import { loggingOptions } from './middleware/requestLog.js';
import { sweepCounters } from './services/counters.js';
import { createWorkers } from './services/desk/workers.js';
import { watchProgram } from './services/program/servedProgram.js';
import { createUnlocking } from './services/unlock/unlocking.js';

const SWEEP_EVERY_MS = 10 * 60_000;

function sweepWhileOpen(app) {
  const sweep = () => sweepCounters(app.db).catch((error) => app.log.warn({ code: error.code }, 'sweep failed'));
  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

/** The server, not yet listening. Controllers find its decorations on `request.server`. */
export async function createApp({ db, settings }) {
  const app = Fastify({
    ...loggingOptions(settings),
    trustProxy: settings.trustProxy,
    // A route that takes more sets its own limit.
    bodyLimit: 64 * 1024,
    // A talk's id, percent-encoded, can be part of a path.
    routerOptions: { maxParamLength: 1200 },
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.decorate('db', db);
  app.decorate('settings', settings);
  const program = watchProgram(db);
  app.addHook('onClose', async () => program.stop());
  app.decorate('currentProgram', program.current);
  app.decorate('unlocking', createUnlocking(db));
  app.decorate('workers', createWorkers(settings));
  app.addHook('onClose', async () => app.workers.stop());
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(refusal(404), request, reply));
  sweepWhileOpen(app);
  if (!settings.trustProxy) warnOfUntrustedProxy(app);

  await app.register(apiRoutes);
  await app.register(webRoutes);
  return app;
}
