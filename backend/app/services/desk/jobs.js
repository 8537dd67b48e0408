// What a worker can be asked for. Each job is `(db, input, bytes)`, and gives bytes or a value for JSON. The importer
// and the spreadsheet writer load only when a job needs them.
import { listChanges } from '@congress/core/publishing/changeList.js';
import { AppError } from '../../errors.js';
import { parseContent, parseProgram, readEdition } from '../program/editions.js';
import { listVersions, noVersion, readVersion, versionIn } from '../program/history.js';
import { publish } from '../program/publishing.js';
import { changePassword } from './passwords.js';
import { previewReply } from './previewReply.js';

const noDraft = () =>
  new AppError('no_draft', { en: 'There is no draft.', ja: '下書きがありません。' }, { status: 404 });

/** One column of the draft, with the stamp that it would be published under. */
async function readDraft(db, column) {
  const draft = await db.selectFrom('draft').select(['importedAt', column]).executeTakeFirstOrThrow(noDraft);
  const version = ((await readEdition(db))?.version ?? 0) + 1;
  return { json: draft[column], stamp: { version, publishedAt: draft.importedAt ?? new Date().toISOString() } };
}

export const JOBS = {
  preview: previewReply,
  changePassword,
  upload: async (...given) => (await import('./uploads.js')).importUpload(...given),
  template: async () => (await import('../workbook/template.js')).templateBytes(),
  workbook: async (...given) => (await import('../program/exporting.js')).exportPublished(...given),

  async publish(db, { confirmed, ...options }) {
    const agreement = { orRepublish: true, confirmed: confirmed ? options.basis : undefined };
    const { edition, password } = await publish(db, { ...options, ...agreement });
    return { ...edition, password };
  },

  async versionChanges(db, { version, language }) {
    const [entry] = await listVersions(db, { version });
    if (!entry) throw noVersion(version);
    const rows = [await readVersion(db, version - 1), await readVersion(db, version)];
    const [before, after] = rows.map((row) => row && parseProgram(row));
    // What the first kept version changed is not known, unless it is the first of all.
    return {
      ...versionIn(language)(entry),
      items: before || version === 1 ? listChanges(before, after, language) : [],
    };
  },

  async draftSnapshot(db) {
    const { json, stamp } = await readDraft(db, 'content');
    return { ...stamp, ...parseContent(json) };
  },

  async draftAbstracts(db) {
    const { json, stamp } = await readDraft(db, 'abstracts');
    return { ...stamp, abstracts: JSON.parse(json) };
  },
};
