import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { AppError } from '../app/errors.js';
import { DEFAULT_DATA_DIR, WEB_BUILD_DIR } from './paths.js';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

function refuse(message) {
  throw new AppError('invalid_setting', message);
}

function readPort(text) {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65535)
    refuse({
      en: `PORT must be a number from 0 to 65535, not "${text}".`,
      ja: `PORT には 0〜65535 の数を指定してください（現在は「${text}」）。`,
    });
  return Number(text);
}

function readDatabaseUrl(text) {
  if (text && !/^postgres(ql)?:\/\//.test(text)) {
    refuse({
      en: 'DATABASE_URL must start with postgres://. Leave it unset to use the built-in SQLite file.',
      ja: `DATABASE_URL は postgres:// で始めてください。内蔵の SQLite を使う場合は設定しません。`,
    });
  }
  return text || null;
}

const isProxy = (entry) => /^(loopback|linklocal|uniquelocal)$/.test(entry) || isIP(entry.replace(/\/\d+$/, ''));

// Fastify's `true` believes the leftmost forwarded address, which the client writes itself. Ours means one proxy.
function readTrustProxy(text) {
  if (/^(0|false|no|)$/i.test(text)) return false;
  if (!/^(\d+|true|yes)$/i.test(text)) {
    if (text.split(',').every((entry) => isProxy(entry.trim()))) return text;
    refuse({
      en: `TRUST_PROXY must be the number of proxies, or their addresses separated by commas, not "${text}".`,
      ja: `TRUST_PROXY には、プロキシの数か、カンマ区切りのアドレスを指定してください（現在は「${text}」）。`,
    });
  }
  const proxies = Number(text) || 1;
  return (_address, hop) => hop < proxies;
}

function readLogLevel(text) {
  return LOG_LEVELS.includes(text)
    ? text
    : refuse({
        en: `LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`,
        ja: `LOG_LEVEL は ${LOG_LEVELS.join(', ')} のいずれかにしてください。`,
      });
}

/** Every setting, from the environment. An empty variable counts as unset. */
export function readSettings(env = process.env) {
  const value = (name, fallback = '') => env[name]?.trim() || fallback;
  return {
    port: readPort(value('PORT', '3000')),
    host: value('HOST', '127.0.0.1'),
    dataDir: resolve(value('CONGRESS_DATA_DIR', DEFAULT_DATA_DIR)),
    webDir: resolve(value('CONGRESS_WEB_DIR', WEB_BUILD_DIR)),
    databaseUrl: readDatabaseUrl(value('DATABASE_URL')),
    smtpUrl: value('SMTP_URL', null),
    mailFrom: value('MAIL_FROM', null),
    trustProxy: readTrustProxy(value('TRUST_PROXY')),
    logLevel: readLogLevel(value('LOG_LEVEL', 'info')),
  };
}
