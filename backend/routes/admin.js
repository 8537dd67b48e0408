import { previewProgram, publishProgram } from '../app/controllers/publishingController.js';
import { requireRole } from '../app/middleware/signedIn.js';

export function adminRoutes(app) {
  const staff = { onRequest: requireRole('staff') };
  app.get('/admin/program/preview', staff, previewProgram);
  app.post('/admin/program/bump', staff, publishProgram);
}
