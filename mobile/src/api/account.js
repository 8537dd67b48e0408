import { accountSchema, codeSentSchema, sessionSchema } from '@congress/core/accounts/schema.js';
import { syncReplySchema } from '@congress/core/folder/schema.js';
import { request } from './client.js';
import { endpoints } from './endpoints.js';

export const requestCode = (body, installId) =>
  request(endpoints.requestCode, { body, headers: { 'X-Install-Id': installId }, schema: codeSentSchema });
export const verifyCode = (body) => request(endpoints.verifyCode, { body, schema: sessionSchema });
export const fetchAccount = (token) => request(endpoints.account, { token, schema: accountSchema });
export const revokeToken = (token) => request(endpoints.signOut, { token, body: {} });
export const eraseAccount = (token) => request(endpoints.deleteAccount, { token });
export const sendSync = (token, body) => request(endpoints.sync, { token, body, schema: syncReplySchema });
