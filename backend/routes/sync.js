import { MAX_SYNC_BYTES } from '@congress/core/folder/syncServer.js';
import { sync } from '../app/controllers/syncController.js';
import { requireAccount } from '../app/middleware/signedIn.js';

export function syncRoutes(app) {
  app.post('/sync', { onRequest: requireAccount, bodyLimit: MAX_SYNC_BYTES }, sync);
}
