import { contrast } from '@congress/core/program/edits.js';
import { localized } from '@congress/core/text/localized.js';
import { plainText } from '@congress/core/text/markup.js';
import { dayOf, formatSpan } from '@congress/core/time/clock.js';
import { say } from './language.js';
import { WORDS } from './previewWords.js';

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
  const lines = entries.slice(0, MAX_LISTED).map((entry) => `  ${WORDS.name(verb)} ${describe(entry)}`);
  return entries.length > MAX_LISTED ? [...lines, `  ${WORDS.moreLines(entries.length - MAX_LISTED, verb)}`] : lines;
}

function change(before, after) {
  const [was, now] = contrast(before, after, 'ja').map((text) => oneLine(plainText(text)) || WORDS.none);
  return `${was} -> ${now}`;
}

const editsOf = ({ moved, edited }) =>
  [...moved, ...edited].flatMap((entry) => entry.edits.map((edit) => ({ id: entry.id, ...edit })));

function listCorrected(ids) {
  const more = ids.length > MAX_LISTED ? WORDS.moreIds(ids.length - MAX_LISTED) : '';
  return ids.length > 0 ? [oneLine(`  ${WORDS.name('corrected')} ${ids.slice(0, MAX_LISTED).join(', ')}${more}`)] : [];
}

const describeTally = (title, tally) =>
  `${WORDS.name(title)}: ${Object.entries(tally)
    .map(([what, count]) => WORDS.counted(count, what))
    .join(WORDS.comma)}`;

function describeKind(title, kind, preview) {
  const [counts, diff, total, corrected] = ['changes', 'diff', 'totals', 'corrections'].map(
    (part) => preview[part][kind],
  );
  const { added, removed, withdrawn, newTime, newRoom } = counts;
  const calledOff = kind === 'sessions' ? 'cancelled' : 'withdrawn';
  const tally = {
    added,
    removed,
    ...(withdrawn > 0 && { [calledOff]: withdrawn }),
    newTime,
    newRoom,
    ...(corrected.length > 0 && { corrected: corrected.length }),
  };
  return [
    describeTally(title, tally),
    ...list('removed', diff.removed),
    ...list(calledOff, diff.withdrawn),
    ...list('moved', diff.moved, (entry) => `${label(entry)}: ${place(entry.before)} -> ${place(entry)}`),
    ...(total.before > 0 ? list('added', diff.added) : []),
    ...listCorrected(corrected),
    ...list(
      'changed',
      editsOf(diff),
      ({ id, field, before, after }) => `${oneLine(id)} ${WORDS.name(field)}: ${change(before, after)}`,
    ),
  ];
}

/** The result of `previewPublish`, for the terminal. */
export function formatPreview({ congressId, congressName, nextVersion, replacesSample, ...preview }) {
  const { totals, corrections, concerns } = preview;
  const { sessions, talks, abstracts } = totals;
  const { renamed } = preview.diff.rooms;
  return [
    ...(preview.hasDraft
      ? [oneLine(WORDS.draft(`${congressName} (${congressId})`, sessions.after, talks.after, abstracts.after))]
      : []),
    WORDS.makes(nextVersion, replacesSample),
    ...describeKind('Sessions', 'sessions', preview),
    ...describeKind('Talks', 'talks', preview),
    describeTally('Abstracts', {
      added: abstracts.after - abstracts.before + abstracts.removed,
      removed: abstracts.removed,
      corrected: corrections.abstracts.length,
    }),
    ...listCorrected(corrections.abstracts),
    ...(corrections.otherParts.length > 0
      ? [`${WORDS.name('Also changed')}: ${corrections.otherParts.map(WORDS.name).join(WORDS.comma)}`]
      : []),
    ...list('renamed', renamed, (room) => change([room.before], [room])),
    ...(renamed.length > 0 ? [`  ${WORDS.keepOldRoom}`] : []),
    ...concerns.map((concern) => `${WORDS.name('Caution')}: ${say(concern.texts)}`),
  ].join('\n');
}
