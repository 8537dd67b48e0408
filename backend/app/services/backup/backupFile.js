// A backup is gzipped JSON lines, the same from SQLite and PostgreSQL: a header, then `[table, row]` for every row.
// Gzip's checksum shows a file that was cut short or damaged.
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { AppError } from '../../errors.js';

const FORMAT = { format: 'congress-backup', formatVersion: 1 };
const CHUNK_LENGTH = 256 * 1024;

const mapValues = (row, change) => Object.fromEntries(Object.entries(row).map(([key, value]) => [key, change(value)]));
const encode = (value) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value);
const decode = (value) => (value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64'));
const toLine = (value) => `${JSON.stringify(value)}\n`;

async function* toChunks(header, entries) {
  let chunk = toLine({ ...FORMAT, ...header });
  for await (const [table, row] of entries) {
    chunk += toLine([table, mapValues(row, encode)]);
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

/** The file appears whole or not at all, and only its owner can read it. */
export async function writeBackupFile(path, header, entries) {
  const partial = `${path}.${process.pid}.partial`;
  try {
    const file = createWriteStream(partial, { mode: 0o600, flags: 'wx', flush: true });
    await pipeline(toChunks(header, entries), createGzip({ level: 3 }), file);
    await rename(partial, path);
  } catch (error) {
    await rm(partial, { force: true });
    throw error.syscall
      ? new AppError(
          'cannot_write',
          { en: `Cannot write ${path} (${error.code}).`, ja: `${path} に書き込めません（${error.code}）。` },
          { cause: error },
        )
      : error;
  }
}

async function* readLines(stream) {
  let pending = '';
  for await (const chunk of stream.setEncoding('utf8')) {
    const lines = chunk.split('\n');
    lines[0] = pending + lines[0];
    pending = lines.pop();
    yield* lines;
  }
  if (pending) yield pending;
}

/** Yields the header, and then each `[table, row]`. */
export async function* readBackupFile(path) {
  const file = createReadStream(path);
  const text = file.pipe(createGunzip());
  file.on('error', (error) => text.destroy(error));
  let header;
  try {
    for await (const line of readLines(text)) {
      const value = JSON.parse(line);
      if (header) yield [value[0], mapValues(value[1], decode)];
      else yield (header = checkHeader(value));
    }
    if (!header) throw new Error('No header');
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    const reason = cause.syscall ? `cannot be read (${cause.code})` : 'is not a whole backup';
    throw new AppError(
      'invalid_backup',
      {
        en: `${path} ${reason}. Nothing was changed.`,
        ja: `${path} ${cause.syscall ? `を読めません（${cause.code}）` : 'は完全なバックアップではありません'}。何も変更していません。`,
      },
      { cause },
    );
  } finally {
    file.destroy();
  }
}

function checkHeader(header) {
  if (header.format !== FORMAT.format || !Array.isArray(header.migrations)) throw new Error('Unknown format');
  if (header.formatVersion > FORMAT.formatVersion) {
    throw new AppError('newer_data', {
      en: 'This backup was written by a newer release. Upgrade before restoring it.',
      ja: `このバックアップは新しいリリースで作られています。ソフトウェアを更新してから復元してください。`,
    });
  }
  return header;
}

export async function readBackupHeader(path) {
  for await (const header of readBackupFile(path)) return header;
}
