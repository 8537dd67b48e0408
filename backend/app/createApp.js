import Fastify from 'fastify';
import { apiRoutes } from '../routes/api.js';
import { refusal, replyWithError } from './middleware/errorReplies.js';
import { loggingOptions } from './middleware/requestLog.js';
import { sweepCounters } from './services/counters.js';

const SWEEP_EVERY_MS = 10 * 60_000;

function sweepWhileOpen(app) {
  const sweep = () => sweepCounters(app.db).catch((error) => app.log.warn({ code: error.code }, 'sweep failed'));
  const timer = setInterval(sweep, SWEEP_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}

/** The server, not yet listening. Controllers find `db` and `settings` on `request.server`. */
export async function createApp({ db, settings }) {
  const app = Fastify({
    ...loggingOptions(settings),
    trustProxy: settings.trustProxy,
    // A route that takes more sets its own limit.
    bodyLimit: 64 * 1024,
    requestTimeout: 5 * 60_000,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.decorate('db', db);
  app.decorate('settings', settings);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(refusal(404), request, reply));
  sweepWhileOpen(app);

  await app.register(apiRoutes);
  return app;
}
