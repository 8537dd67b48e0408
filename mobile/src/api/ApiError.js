/**
 * `kind` is one of:
 * - 'offline': no answer from our server. A cut, a stall and a captive portal's page all count as this.
 * - 'refused': our server's error, with `status`, `code`, its whole `body` and, on a 429, `retryAfter` in seconds.
 *   A proxy's 5xx page counts as this, with the code 'server_error' and no body.
 * - 'invalid': JSON that is not what the call promises.
 */
export class ApiError extends Error {
  constructor(kind, { message = kind, ...details } = {}) {
    super(message);
    Object.assign(this, { name: 'ApiError', kind }, details);
  }
}
