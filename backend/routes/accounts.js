import {
  createCodeSender,
  deleteAccount,
  showAccount,
  signIn,
  signInFirst,
  signOut,
} from '../app/controllers/accountController.js';
import { requireAccount, requireOwner } from '../app/middleware/signedIn.js';

export function accountRoutes(app) {
  const signedIn = { onRequest: requireAccount };
  app.post('/auth/otp/request', createCodeSender(app));
  app.post('/auth/otp/verify', signIn);
  app.post('/auth/first-account', signInFirst);
  app.post('/auth/sign-out', signedIn, signOut);
  app.get('/account', signedIn, showAccount);
  app.delete('/account', { onRequest: requireOwner }, deleteAccount);
}
