/** Twice as long as the app itself waits for progress. */
export const STALL_MS = 30_000;

/**
 * Ends a call whose body has stopped arriving, or whose reply is not being read: either holds memory meanwhile.
 * The time that the server itself takes in between does not count.
 */
export function endWhenStalled({ method, raw: request }, { raw: reply }, done) {
  if (method !== 'GET') reply.setTimeout(STALL_MS, () => (!request.complete || reply.headersSent) && reply.destroy());
  done();
}
