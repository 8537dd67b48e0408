import { setImmediate as nextTurn } from 'node:timers/promises';
import { AppError } from '../../errors.js';
import { readAnyImage, storeDraft } from '../program/drafts.js';
import { readUpload } from '../workbook/readWorkbook.js';
import { MOST_PROBLEMS_SENT, previewReply } from './previewReply.js';

/** React Native percent-encodes a file's name, and browsers do not. */
function decodeName(name) {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

async function toFiles(bytes, contentType) {
  if (!/^multipart\//i.test(contentType)) return [{ bytes }];
  const form = await new Response(bytes, { headers: { 'content-type': contentType } }).formData().catch(() => {
    const ja = 'アップロードの形式が正しくありません。もう一度送ってください。';
    throw new AppError('invalid_request', { en: 'The upload is not well formed. Send it again.', ja });
  });
  const files = [...form.values()].filter((part) => typeof part !== 'string');
  return Promise.all(
    files.map(async (file) => ({ name: decodeName(file.name), bytes: Buffer.from(await file.arrayBuffer()) })),
  );
}

function invalidWorkbook({ errors, warnings }) {
  const texts = {
    en: 'The workbook has errors. Nothing was imported.',
    ja: 'ブックにエラーがあります。何も取り込んでいません。',
  };
  const details = () => ({
    errors: errors.slice(0, MOST_PROBLEMS_SENT),
    errorCount: errors.length,
    warnings: warnings.slice(0, MOST_PROBLEMS_SENT),
    warningCount: warnings.length,
  });
  return new AppError('invalid_workbook', texts, { status: 422, details });
}

/** Stores an upload as the draft, and gives its preview. */
export async function importUpload(db, { contentType, hidden, language, authorId }, bytes) {
  const storedImage = (name) => readAnyImage(db, name);
  const workbook = await readUpload(await toFiles(bytes, contentType), {
    language,
    hidden,
    storedImage,
    withCells: true,
  });
  if (workbook.errors.length > 0) throw invalidWorkbook(workbook);
  // If the server has ended meanwhile, the worker learns it here, and does not replace a later draft.
  await nextTurn();
  await storeDraft(db, workbook, authorId);
  return previewReply(db, { language });
}
