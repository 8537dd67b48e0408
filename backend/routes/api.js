import { createHealthCheck } from '../app/controllers/healthController.js';
import { showImage, showSnapshot, showVersion } from '../app/controllers/programController.js';
import { showAbstracts, unlock } from '../app/controllers/unlockController.js';
import { endWhenStalled } from '../app/middleware/stalledCalls.js';
import { accountRoutes } from './accounts.js';
import { adminRoutes } from './admin.js';
import { noticeRoutes } from './notices.js';
import { syncRoutes } from './sync.js';

/** Replies are private unless a route says otherwise, and none of them is a page. */
function setApiHeaders(_request, reply, done) {
  reply.header('cache-control', 'no-store');
  reply.header('x-content-type-options', 'nosniff');
  reply.header('content-security-policy', "default-src 'none'; frame-ancestors 'none'");
  done();
}

/** Many clients name JSON as the type of every call, also of those that need no body. */
function allowEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parse(request, text, done) : done(null),
  );
}

export async function apiRoutes(app) {
  app.addHook('onRequest', setApiHeaders);
  app.addHook('onRequest', endWhenStalled);
  app.decorateRequest('account', null);
  app.decorateRequest('signedInAt', null);
  allowEmptyJson(app);

  app.get('/health', createHealthCheck(app));
  app.get('/program/version', showVersion);
  app.get('/program/snapshot', showSnapshot);
  app.get('/images/:name', showImage);
  app.post('/unlock', { bodyLimit: 4096 }, unlock);
  app.get('/program/abstracts', showAbstracts);
  accountRoutes(app);
  syncRoutes(app);
  noticeRoutes(app);
  app.register(adminRoutes);
}
