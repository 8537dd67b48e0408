import { AppError } from '../app/errors.js';

/** What both drivers throw when the database is down, full, or locked for too long: no fault of the query. */
export class DatabaseOutage extends AppError {
  constructor(cause) {
    const reason = cause.code ?? 'no answer';
    const texts = {
      en: `The database is down, full or locked (${reason}). Try again later.`,
      ja: `データベースが停止中か、容量不足か、ロックされています（${reason}）。しばらくしてからやり直してください。`,
    };
    super('database_unreachable', texts, { status: 503, retryAfter: 5, cause });
  }
}

/** Resolves as `promise` does, or rejects with an outage once `ms` have passed. */
export function withinMs(ms, promise) {
  let timer;
  const late = new Promise(
    (_, reject) => (timer = setTimeout(() => reject(new DatabaseOutage(new Error('Late'))), ms)),
  );
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
