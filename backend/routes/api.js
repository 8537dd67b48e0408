import { showHealth } from '../app/controllers/healthController.js';
import { setApiHeaders } from '../app/middleware/apiHeaders.js';
import { accountRoutes } from './accounts.js';

export async function apiRoutes(app) {
  app.addHook('onRequest', setApiHeaders);
  app.get('/health', showHealth);
  await app.register(accountRoutes);
}
