/**
 * A failure that its caller can act on. The API sends it as `{error: {code, message}}` and the command prints its
 * message alone, so the message must hold nothing secret. One that the command can print is given as
 * `{en, ja}`. `retryAfter` is in seconds. `details(language)` gives fields to send beside `error`.
 */
export class AppError extends Error {
  constructor(code, message, { status = 400, retryAfter, details, cause } = {}) {
    const texts = typeof message === 'string' ? { en: message, ja: message } : message;
    super(texts.en, { cause });
    Object.assign(this, { name: 'AppError', code, texts, status, retryAfter, details });
  }
}

/** The value as the zod schema reads it, or a 400 that names the first field at fault. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new AppError('invalid_request', path.length ? `${path.join('.')}: ${message}` : message);
}
