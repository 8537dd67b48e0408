/** Replies are private unless a route says otherwise, and none of them is a page. */
export function setApiHeaders(_request, reply, done) {
  reply.header('cache-control', 'no-store');
  reply.header('x-content-type-options', 'nosniff');
  reply.header('content-security-policy', "default-src 'none'; frame-ancestors 'none'");
  done();
}
