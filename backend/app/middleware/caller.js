import { isIPv6 } from 'node:net';

/** The token of an `Authorization: Bearer` header, or ''. */
export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** 'ja' or 'en'. A client that names no language gets Japanese. */
export const browserLanguage = (request) =>
  /^(ja|\*|$)/i.test(request.headers['accept-language'] ?? '') ? 'ja' : 'en';

/** The address to count a request against. On IPv6 that is its /64, all of which one subscriber can use. */
function networkAddress(request) {
  const address = (request.ip ?? '').replace(/^::ffff:(?=\d+\.)/i, '');
  // Some proxies add the client's port, which changes with each connection.
  if (!isIPv6(address)) return address.replace(/:\d+$/, '');
  const [head, tail = []] = address.split('::').map((part) => (part ? part.split(':') : []));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  const prefix = groups.slice(0, 4).map((group) => parseInt(group, 16).toString(16));
  return `${prefix.join(':')}::/64`;
}

/** Whom a limit counts: `{installId, address}`. The app makes up the id, and other clients may send none. */
export const callerOf = (request) => ({ installId: request.headers['x-install-id'], address: networkAddress(request) });

/** Logs once that requests come through a proxy whose word the server does not take. */
export function warnOfUntrustedProxy(app) {
  let warned = false;
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!warned && (headers['x-forwarded-for'] || headers.forwarded || headers['x-real-ip'])) {
      warned = true;
      app.log.warn("A forwarded request arrived, and TRUST_PROXY is not set: everyone counts as the proxy's address.");
    }
    done();
  });
}
