import { isIPv6 } from 'node:net';

/** The token of an `Authorization: Bearer` header, or ''. */
export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The address to count a request against. On IPv6 that is its /64, all of which one subscriber can use. */
export function networkAddress(request) {
  const address = (request.ip ?? '').replace(/^::ffff:(?=\d+\.)/i, '');
  // Some proxies add the client's port, which changes with each connection.
  if (!isIPv6(address)) return address.replace(/:\d+$/, '');
  const [head, tail = []] = address.split('::').map((part) => (part ? part.split(':') : []));
  const groups = [...head, ...Array(8 - head.length - tail.length).fill('0'), ...tail];
  const prefix = groups.slice(0, 4).map((group) => parseInt(group, 16).toString(16));
  return `${prefix.join(':')}::/64`;
}
