import { MAX_SYNC_BYTES } from '@congress/core/folder/syncServer.js';
import { sync } from '../app/controllers/syncController.js';
import { requireOwner } from '../app/middleware/signedIn.js';

export function syncRoutes(app) {
  app.post('/sync', { onRequest: requireOwner, bodyLimit: MAX_SYNC_BYTES }, sync);
}
