import { AppError } from '../errors.js';

// Fastify's own messages can quote the request, so none is passed on.
const REFUSALS = {
  400: ['invalid_request', 'The request is not well formed. Send JSON.'],
  404: ['not_found', 'There is nothing at this address.'],
  413: ['too_large', { en: 'The request is too large.', ja: '送信したデータが大きすぎます。' }],
  415: ['invalid_request', 'Send the body as application/json.'],
};

export const refusal = (status) => new AppError(...(REFUSALS[status] ?? REFUSALS[400]), { status });

function asAppError(error, request) {
  if (error.code === 'database_unreachable') request.log.error({ code: error.cause.code }, 'database outage');
  if (error instanceof AppError) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) return refusal(error.statusCode);
  // A database error's other fields can hold the values of a row.
  request.log.error({ route: request.routeOptions.url, code: error.code, stack: error.stack }, 'request failed');
  return new AppError('server_error', 'Something went wrong on the server. Try again.', { status: 500 });
}

export function replyWithError(error, request, reply) {
  const { status, code, texts, retryAfter, details } = asAppError(error, request);
  const { language = 'en' } = request;
  if (retryAfter !== undefined) reply.header('retry-after', retryAfter);
  reply.removeHeader('content-encoding').removeHeader('etag');
  reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: { code, message: texts[language] }, ...details?.(language) });
}
