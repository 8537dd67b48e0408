// The staff desk's calls: see docs/staff-api.md. They are not in endpoints.js, which every attendee downloads.
import { accountSchema, accountsSchema, deskCodeSchema, sessionSchema } from '@congress/core/accounts/schema.js';
import { abstractsReplySchema, snapshotSchema } from '@congress/core/program/schema.js';
import { abstractTextSchema } from '@congress/core/publishing/editSchema.js';
import {
  passwordSetSchema,
  passwordsSchema,
  previewSchema,
  publishedSchema,
  versionChangesSchema,
  versionsSchema,
} from '@congress/core/publishing/schema.js';
import { request } from './client.js';

/** The server may work this long on a workbook without a word. */
const SLOW = { stallMs: 120_000 };

// Each is a function of `request`'s options.
const call = (method, path, fixed) => (options) => request({ method, url: `/admin/${path}` }, { ...fixed, ...options });

export const staffCalls = {
  workbook: (kind) => call('GET', `program/${kind}`, { file: true, ...SLOW }),
  upload: call('POST', 'program/import', { schema: previewSchema, ...SLOW }),
  preview: call('GET', 'program/preview', { schema: previewSchema, ...SLOW }),
  draftSnapshot: call('GET', 'draft/snapshot', { schema: snapshotSchema }),
  draftAbstracts: call('GET', 'draft/abstracts', { schema: abstractsReplySchema }),
  draftImage: (url) => call('GET', `draft${url}`, { file: true }),
  discardDraft: call('DELETE', 'draft'),
  publish: call('POST', 'program/bump', { schema: publishedSchema, ...SLOW }),
  rollback: call('POST', 'program/rollback', { schema: publishedSchema, ...SLOW }),
  versions: call('GET', 'program/versions', { schema: versionsSchema }),
  version: (number) => call('GET', `program/versions/${Number(number)}`, { schema: versionChangesSchema, ...SLOW }),
  edit: call('POST', 'program/edits', { schema: publishedSchema }),
  abstract: (talkId) => call('GET', `program/abstracts/${encodeURIComponent(talkId)}`, { schema: abstractTextSchema }),
  passwords: call('GET', 'passwords', { schema: passwordsSchema }),
  setPassword: call('POST', 'passwords', { schema: passwordSetSchema }),
  revokeUnlocks: call('POST', 'passwords/revoke'),
  accounts: call('GET', 'accounts', { schema: accountsSchema }),
  grantRole: call('POST', 'accounts', { schema: accountSchema }),
  removeRole: call('POST', 'accounts/remove'),
  issueCode: call('POST', 'accounts/code', { schema: deskCodeSchema }),
};

export const requestFirstAccount = (options) =>
  request({ method: 'POST', url: '/auth/first-account' }, { ...options, schema: sessionSchema });
