import { showHealth } from '../app/controllers/healthController.js';
import { showImage, showSnapshot, showVersion } from '../app/controllers/programController.js';
import { showAbstracts, unlock } from '../app/controllers/unlockController.js';
import { setApiHeaders } from '../app/middleware/apiHeaders.js';
import { accountRoutes } from './accounts.js';

export async function apiRoutes(app) {
  app.addHook('onRequest', setApiHeaders);
  app.get('/health', showHealth);
  app.get('/program/version', showVersion);
  app.get('/program/snapshot', showSnapshot);
  app.get('/images/:name', showImage);
  app.post('/unlock', { bodyLimit: 4096 }, unlock);
  app.get('/program/abstracts', showAbstracts);
  await app.register(accountRoutes);
}
