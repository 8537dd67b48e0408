import { LogController } from 'fastify';

/** One line for each write and each refusal, with no query, header or body. Other reads show at the debug level. */
class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(_error, request, reply) {
    const level = request.method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
    if (!request.log.isLevelEnabled?.(level)) return;
    const { method, url, ip } = request;
    const path = url.split('?')[0].slice(0, 200);
    request.log[level]({ method, path, status: reply.statusCode, ms: Math.round(reply.elapsedTime), ip }, 'request');
  }
}

export const loggingOptions = ({ logLevel }) => ({
  logger: logLevel === 'silent' ? false : { level: logLevel, stream: process.stdout },
  logController: new RequestLog(),
  childLoggerFactory: (logger) => logger,
});
