import { MAX_SYNC_BYTES } from '@congress/core/folder/syncServer.js';
import { createCodeSender, deleteAccount, showAccount, signIn, signOut } from '../app/controllers/accountController.js';
import * as notices from '../app/controllers/noticeController.js';
import { bump, previewBump } from '../app/controllers/publishingController.js';
import { sync } from '../app/controllers/syncController.js';
import { requireAccount, requireRole } from '../app/middleware/signedIn.js';

/** Many clients name JSON as the type of every call, also of those that need no body. */
function allowEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parse(request, text, done) : done(null),
  );
}

export async function accountRoutes(app) {
  app.decorateRequest('account', null);
  allowEmptyJson(app);
  const signedIn = { onRequest: requireAccount };
  const senders = { onRequest: requireRole('staff', 'exhibitor') };
  const staff = { onRequest: requireRole('staff') };

  app.post('/auth/otp/request', createCodeSender(app));
  app.post('/auth/otp/verify', signIn);
  app.post('/auth/sign-out', signedIn, signOut);
  app.get('/account', signedIn, showAccount);
  app.delete('/account', signedIn, deleteAccount);

  app.post('/sync', { ...signedIn, bodyLimit: MAX_SYNC_BYTES }, sync);

  app.get('/notices', notices.list);
  app.post('/notices', senders, notices.publish);
  app.put('/notices/:id', senders, notices.edit);
  app.post('/notices/:id/withdraw', senders, notices.withdraw);

  app.get('/admin/program/preview', staff, previewBump);
  app.post('/admin/program/bump', staff, bump);
}
