import { shortNameOf } from '@congress/core/program/brand.js';
import { isCancelled, resolveTarget } from '@congress/core/program/lookups.js';
import { localized } from '@congress/core/text/localized.js';
import { plainText } from '@congress/core/text/markup.js';
import { formatDay, formatSpan } from '@congress/core/time/clock.js';
import { escapeUTF8 } from 'entities';

const CANCELLED = { ja: '中止', en: 'Cancelled' };
const WITHDRAWN = { ja: '演題取り下げ', en: 'Withdrawn' };

/** The session or talk that an address of the app shows, if any. */
export function linkedTarget(program, path) {
  const [, type, id] = /^(session|talk)s\/(.+)$/s.exec(path) ?? [];
  return type && resolveTarget(program, type, id);
}

function describe(target, language) {
  if (isCancelled(target)) return (target.talk?.withdrawn ? WITHDRAWN : CANCELLED)[language];
  const rooms = target.rooms.map((room) => localized(room, 'name', language)).join(' / ');
  const when = `${formatDay(target.start, language)} ${formatSpan(target.start, target.end)}`;
  return [when, rooms].filter(Boolean).join(' · ');
}

/** Adds what a chat shows of a link: the congress, or the linked `target`. It is all from the public program. */
export function addPreview(html, congress, language, target) {
  const title = target && plainText(localized(target.record, 'title', language));
  const facts = {
    site_name: shortNameOf(congress, language),
    title: title || localized(congress, 'name', language),
    ...(target && { description: describe(target, language) }),
  };
  const tags = Object.entries(facts).map(
    ([name, text]) => `<meta property="og:${name}" content="${escapeUTF8(text)}">`,
  );
  return html
    .replace('<title>', () => `<title>${title ? `${escapeUTF8(title)} | ` : ''}`)
    .replace('</title>', () => `</title>${tags.join('')}`);
}
