import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { FAR_DAYS, isFar, middleDay } from '@congress/core/publishing/move.js';
import { versionIn } from './history.js';

const MOST_UNASKED = 1 / 5;

const idsOf = (records) => records.map((record) => record.id);
const KINDS = {
  sessions: (content) => idsOf(content.sessions),
  talks: (content) => idsOf(content.talks),
  abstracts: (content) => idsOf(content.talks.filter((talk) => talk.hasAbstract)),
};

/** `{before, after, removed}` for sessions, talks and abstracts. */
export function countRecords(before, after) {
  const count = (list) => {
    const [was, is] = [before ? list(before) : [], new Set(list(after))];
    return { before: was.length, after: is.size, removed: was.filter((id) => !is.has(id)).length };
  };
  return Object.fromEntries(Object.entries(KINDS).map(([kind, list]) => [kind, count(list)]));
}

const concern = (code, en, ja) => ({ code, message: en, texts: { en, ja } });

const JAPANESE = { sessions: 'セッション', talks: '演題', abstracts: '抄録' };

const replacement = (was, is) =>
  concern(
    'replaces_congress',
    `This replaces congress "${was}" with "${is}". Attendees' folders and unlocked abstracts do not carry over.`,
    `大会「${was}」が「${is}」に置き換わります。参加者のフォルダと抄録の解除は引き継がれません。`,
  );

const move = (id, from, to) =>
  concern(
    'moves_congress',
    `This moves congress "${id}" by over ${FAR_DAYS} days, from ${from} to ${to}. Publishing it makes a new password ` +
      "and ends every unlock. If it is the next congress, give it a new id instead, or attendees' old favorites and " +
      'notes will show on its sessions.',
    `大会「${id}」の会期が ${from} から ${to} へ、${FAR_DAYS}日を超えて動きます。公開するとパスワードが作り直され、` +
      'これまでの解除は無効になります。次の大会であれば、大会 ID を新しくしてください。同じ ID のままでは、' +
      '参加者の以前のお気に入りとメモが新しいセッションに表示されます。',
  );

const removals = (before, after) =>
  Object.entries(countRecords(before, after))
    .filter(([, count]) => count.removed > count.before * MOST_UNASKED)
    .map(([kind, { removed, before: all }]) =>
      concern(
        `removes_${kind}`,
        `This removes ${removed} of the ${all} published ${kind}.`,
        `公開中の${JAPANESE[kind]}${all}件のうち${removed}件が削除されます。`,
      ),
    );

/** A secretariat that starts from the sample's workbook may type over everything but its id. */
function ownAbstracts(sample, after) {
  const fictional = new Set(sample.abstracts.map(({ bodyJa }) => bodyJa));
  const own = after.abstracts.filter(({ bodyJa }) => !fictional.has(bodyJa)).length;
  if (own <= after.abstracts.length * MOST_UNASKED) return [];
  const en =
    `This keeps the sample's congress id, "${SAMPLE_CONGRESS_ID}", whose password is public. Anyone could read your ` +
    'abstracts. Give the congress its own id in the congress sheet.';
  const ja =
    `大会 ID がサンプルのもの（${SAMPLE_CONGRESS_ID}）のままです。パスワードが公開されているため、誰でも抄録を読めます。` +
    '「大会」シートで独自の ID を付けてください。';
  return [concern('keeps_sample_id', en, ja)];
}

/**
 * Signs that the wrong workbook was imported, each `{code, message, texts}`. With any, publishing needs a person's yes.
 * `lastDay` is the middle day that the draft's congress had, if it was published once and then replaced.
 */
export function findConcerns(before, after, lastDay) {
  const [was, is] = [before?.congress.id, after.congress.id];
  const [from, to] = [was === is ? middleDay(before) : lastDay, middleDay(after)];
  if (was === SAMPLE_CONGRESS_ID && is === was) return ownAbstracts(before, after);
  const moves = is !== SAMPLE_CONGRESS_ID && isFar(from, to) ? [move(is, from, to)] : [];
  if (!before || was === SAMPLE_CONGRESS_ID) return moves;
  return [...moves, ...(was === is ? removals(before, after) : [replacement(was, is)])];
}

/** The concern, if any, that these entries of the history would be undone. */
export function undoing(edits) {
  if (edits.length === 0) return [];
  const list = (language) => edits.map(({ summary }) => `\n- ${summary[language].replace(/\p{Cc}+/gu, ' ')}`).join('');
  const en = `This undoes ${edits.length === 1 ? 'a same-day edit' : `${edits.length} same-day edits`}:${list('en')}`;
  return [concern('undoes_edits', en, `当日の変更${edits.length}件が取り消されます。${list('ja')}`)];
}

/** What a preview asks, as the API sends it. */
export const questionsIn = ({ concerns, undoneEdits, basis }, language) => ({
  concerns: concerns.map(({ code, texts }) => ({ code, message: texts[language] })),
  undoneEdits: undoneEdits.map(versionIn(language)),
  basis,
});
