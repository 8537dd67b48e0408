import { createCodeSender, deleteAccount, showAccount, signIn, signOut } from '../app/controllers/accountController.js';
import { requireAccount } from '../app/middleware/signedIn.js';

export function accountRoutes(app) {
  const signedIn = { onRequest: requireAccount };
  app.post('/auth/otp/request', createCodeSender(app));
  app.post('/auth/otp/verify', signIn);
  app.post('/auth/sign-out', signedIn, signOut);
  app.get('/account', signedIn, showAccount);
  app.delete('/account', signedIn, deleteAccount);
}
