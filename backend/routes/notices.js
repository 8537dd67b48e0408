import * as notices from '../app/controllers/noticeController.js';
import { requireRole } from '../app/middleware/signedIn.js';

export function noticeRoutes(app) {
  const senders = { onRequest: requireRole('staff', 'exhibitor') };
  app.get('/notices', notices.list);
  app.post('/notices', senders, notices.publish);
  app.put('/notices/:id', senders, notices.edit);
  app.post('/notices/:id/withdraw', senders, notices.withdraw);
}
