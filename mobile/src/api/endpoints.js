const call = (method, url) => ({ method, url });
const notice = (id) => `/notices/${encodeURIComponent(id)}`;

export const endpoints = {
  programVersion: call('GET', '/program/version'),
  programSnapshot: call('GET', '/program/snapshot'),
  programAbstracts: call('GET', '/program/abstracts'),
  image: (url) => call('GET', url),
  unlock: call('POST', '/unlock'),
  requestCode: call('POST', '/auth/otp/request'),
  verifyCode: call('POST', '/auth/otp/verify'),
  signOut: call('POST', '/auth/sign-out'),
  account: call('GET', '/account'),
  deleteAccount: call('DELETE', '/account'),
  sync: call('POST', '/sync'),
  notices: call('GET', '/notices'),
  publishNotice: call('POST', '/notices'),
  editNotice: (id) => call('PUT', notice(id)),
  withdrawNotice: (id) => call('POST', `${notice(id)}/withdraw`),
};
