import { contrast } from '@congress/core/program/edits.js';
import { localized } from '@congress/core/text/localized.js';
import { plainText } from '@congress/core/text/markup.js';
import { dayOf, formatSpan } from '@congress/core/time/clock.js';

const MAX_LISTED = 15;

// A cell must not be able to move the terminal's cursor or start a line of its own.
const oneLine = (text) => text.replace(/\p{Cc}+/gu, ' ');
const label = (entry) =>
  oneLine(`${entry.id} ${[...plainText(localized(entry, 'title', 'ja'))].slice(0, 40).join('')}`);

function place({ start, end, rooms }) {
  const names = rooms.map((room) => localized(room, 'name', 'ja')).join(', ');
  return oneLine(`${dayOf(start)} ${formatSpan(start, end)} ${names}`).trim();
}

function list(verb, entries, describe = label) {
  const lines = entries.slice(0, MAX_LISTED).map((entry) => `  ${verb} ${describe(entry)}`);
  return entries.length > MAX_LISTED ? [...lines, `  ... and ${entries.length - MAX_LISTED} more ${verb}`] : lines;
}

function change(before, after) {
  const [was, now] = contrast(before, after, 'ja').map((text) => oneLine(plainText(text)) || '(none)');
  return `${was} -> ${now}`;
}

const editsOf = ({ moved, edited }) =>
  [...moved, ...edited].flatMap((entry) => entry.edits.map((edit) => ({ id: entry.id, ...edit })));

const amount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function listCorrected(ids) {
  const more = ids.length > MAX_LISTED ? ` and ${ids.length - MAX_LISTED} more` : '';
  return ids.length > 0 ? [oneLine(`  corrected ${ids.slice(0, MAX_LISTED).join(', ')}${more}`)] : [];
}

function describeKind(title, kind, preview) {
  const [counts, diff, total, corrected] = ['changes', 'diff', 'totals', 'corrections'].map(
    (part) => preview[part][kind],
  );
  const parts = [`${counts.added} added`, `${counts.removed} removed`];
  if (counts.withdrawn > 0) parts.push(`${counts.withdrawn} withdrawn`);
  parts.push(`${counts.newTime} with a new time`, `${counts.newRoom} with a new room`);
  if (corrected.length > 0) parts.push(`${corrected.length} corrected`);
  return [
    `${title}: ${parts.join(', ')}`,
    ...list('removed', diff.removed),
    ...list('withdrawn', diff.withdrawn),
    ...list('moved', diff.moved, (entry) => `${label(entry)}: ${place(entry.before)} -> ${place(entry)}`),
    ...(total.before > 0 ? list('added', diff.added) : []),
    ...listCorrected(corrected),
    ...list(
      'changed',
      editsOf(diff),
      ({ id, field, before, after }) => `${oneLine(id)} ${field}: ${change(before, after)}`,
    ),
  ];
}

/** The result of `previewPublish`, for the terminal. */
export function formatPreview({ congressId, congressName, nextVersion, replacesSample, ...preview }) {
  const { totals, corrections, concerns } = preview;
  const { sessions, talks, abstracts } = totals;
  const { renamed } = preview.diff.rooms;
  return [
    oneLine(`Draft of ${congressName} (${congressId}): `) +
      `${amount(sessions.after, 'session')}, ${amount(talks.after, 'talk')}, ${amount(abstracts.after, 'abstract')}.`,
    `Publishing it makes version ${nextVersion}${replacesSample ? ', in place of the sample' : ''}.`,
    ...describeKind('Sessions', 'sessions', preview),
    ...describeKind('Talks', 'talks', preview),
    `Abstracts: ${abstracts.after - abstracts.before + abstracts.removed} added, ${abstracts.removed} removed, ${corrections.abstracts.length} corrected`,
    ...listCorrected(corrections.abstracts),
    ...(corrections.otherParts.length > 0 ? [`Also changed: ${corrections.otherParts.join(', ')}`] : []),
    ...list('renamed', renamed, (room) => change([room.before], [room])),
    ...(renamed.length > 0
      ? ['  If the sessions move to another room instead, keep the old room in the rooms sheet too.']
      : []),
    ...concerns.map((concern) => `Caution: ${concern.message}`),
  ].join('\n');
}
