import * as access from '../app/controllers/accessController.js';
import * as drafts from '../app/controllers/draftController.js';
import * as publishing from '../app/controllers/publishingController.js';
import { followAcceptLanguage } from '../app/middleware/language.js';
import { requireRecentSignIn, requireRole } from '../app/middleware/signedIn.js';

// An abstract in two languages, and a notice.
const EDIT_BYTES = 256 * 1024;

/** Clients name all sorts of types for a workbook, so here every body is taken as bytes. */
async function uploadRoute(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  app.post('/admin/program/import', { bodyLimit: drafts.UPLOAD_BYTES }, drafts.upload);
}

/** The hooks cover every route here, so none can be added without them. */
export async function adminRoutes(app) {
  app.decorateRequest('language', 'en');
  app.addHook('onRequest', followAcceptLanguage);
  app.addHook('onRequest', requireRole('staff'));

  app.get('/admin/program/template', drafts.downloadTemplate);
  app.get('/admin/program/workbook', drafts.downloadWorkbook);
  app.register(uploadRoute);
  app.get('/admin/draft/snapshot', drafts.showSnapshot);
  app.get('/admin/draft/abstracts', drafts.showAbstracts);
  app.get('/admin/draft/images/:name', drafts.showImage);
  app.delete('/admin/draft', drafts.discard);

  app.get('/admin/program/preview', publishing.showPreview);
  app.post('/admin/program/bump', publishing.publishDraft);
  app.get('/admin/program/versions', publishing.showVersions);
  app.get('/admin/program/versions/:version', publishing.showVersionChanges);
  app.post('/admin/program/rollback', publishing.rollBack);
  app.post('/admin/program/edits', { bodyLimit: EDIT_BYTES }, publishing.edit);
  app.get('/admin/program/abstracts/:talkId', publishing.showAbstractText);

  const recent = { onRequest: requireRecentSignIn };
  app.get('/admin/passwords', access.showPasswords);
  app.post('/admin/passwords', recent, access.setPassword);
  app.post('/admin/passwords/revoke', recent, access.endUnlocks);
  app.get('/admin/accounts', access.showAccounts);
  app.post('/admin/accounts', recent, access.giveRole);
  app.post('/admin/accounts/remove', recent, access.takeRole);
  app.post('/admin/accounts/code', recent, access.issueCode);
}
