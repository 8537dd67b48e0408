import { randomUUID } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { toLines } from './workbooks.js';

/** Sheets as a .zip of CSV files, with any other `files`. */
export function zipSheets(sheets, files) {
  const texts = Object.entries(sheets).map(([name, rows]) => [`${name}.csv`, strToU8(Papa.unparse(toLines(rows)))]);
  return zipSync({ ...Object.fromEntries(texts), ...files });
}

export const retitle = (id, titleJa, type = 'session') => ({ kind: 'title', type, id, titleJa, titleEn: '' });

/** One staff member's calls to a server that has `call`. */
export function openDesk(server, token) {
  const call = (method, path, body, headers) => server.call(method, path, { token, body, headers });
  const get = async (path, headers) => (await call('GET', path, undefined, headers)).body;
  return {
    call,
    get,
    post: (path, body) => call('POST', path, body),
    upload: (bytes, { query = '', headers } = {}) =>
      call('POST', `/admin/program/import${query}`, bytes, { 'content-type': 'application/octet-stream', ...headers }),
    /** Made on the version that is served, unless `basedOn` names another. */
    async edit(edit, { basedOn, ...more } = {}) {
      const body = { edit, basedOn: basedOn ?? (await get('/program/version')), requestId: randomUUID(), ...more };
      return call('POST', '/admin/program/edits', body);
    },
  };
}
