import { buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';

export const PASSWORD = 'Pocket-2027';

export const range = (count) => Array.from({ length: count }, (_, i) => i);

/** `[snapshot, abstracts]`, as `publish` takes them. `mark` is in every title and, after "secret", every abstract. */
export function buildProgram({
  congressId = 'test-congress',
  sessions = 2,
  talks = 2,
  abstracts = talks,
  mark = 'A',
} = {}) {
  const snapshot = buildSnapshot({
    congress: { id: congressId, nameJa: 'テスト学術集会', nameEn: '' },
    sessions: range(sessions).map((i) => buildSession(`s${i}`, { titleJa: `セッション ${mark}` })),
    talks: range(talks).map((i) => buildTalk(`t${i}`, 's0', { hasAbstract: i < abstracts })),
  });
  const body = `secret ${mark} ${'心臓リハビリテーション'.repeat(20)}`;
  return [snapshot, range(abstracts).map((i) => ({ talkId: `t${i}`, bodyJa: body, bodyEn: '' }))];
}

/** POST /unlock as the app sends it, through a test's `call`. */
export const tryPassword = (api, password, { install = 'install-1', headers, address } = {}) =>
  api.call('POST', '/unlock', {
    body: { password },
    headers: { ...(install && { 'x-install-id': install }), prefer: 'return=minimal', ...headers },
    address,
  });

/** How many replies had each error code, or 'ok'. */
export function tally(replies) {
  const counts = {};
  for (const code of replies.map((reply) => reply.body.error?.code ?? 'ok')) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

/** A program like `buildProgram`'s, as sheets for `writeCsvWorkbook`. */
export function buildSheets(options) {
  const [{ congress, sessions, talks }, abstracts] = buildProgram(options);
  const when = { date: '2027-07-17', start: '09:00', end: '10:00' };
  return {
    congress: [congress],
    sessions: sessions.map(({ id, titleJa }) => ({ id, titleJa, category: '口演', room: `会場 ${id}`, ...when })),
    talks: talks.map(({ id, sessionId, titleJa }, i) => ({ id, sessionId, titleJa, abstractJa: abstracts[i]?.bodyJa })),
  };
}
