import { showHealth } from '../app/controllers/healthController.js';
import { showImage, showSnapshot, showVersion } from '../app/controllers/programController.js';
import { showAbstracts, unlock } from '../app/controllers/unlockController.js';
import { setApiHeaders } from '../app/middleware/apiHeaders.js';
import { allowEmptyJson } from '../app/middleware/emptyJson.js';
import { accountRoutes } from './accounts.js';
import { adminRoutes } from './admin.js';
import { noticeRoutes } from './notices.js';
import { syncRoutes } from './sync.js';

export async function apiRoutes(app) {
  app.addHook('onRequest', setApiHeaders);
  app.decorateRequest('account', null);
  allowEmptyJson(app);

  app.get('/health', showHealth);
  app.get('/program/version', showVersion);
  app.get('/program/snapshot', showSnapshot);
  app.get('/images/:name', showImage);
  app.post('/unlock', { bodyLimit: 4096 }, unlock);
  app.get('/program/abstracts', showAbstracts);
  accountRoutes(app);
  syncRoutes(app);
  noticeRoutes(app);
  adminRoutes(app);
}
