// A same-day edit in words: a sentence for the history, and the notice that is offered with it.
import { NOTICE_LIMITS } from '../notices/notices.js';
import { localized } from '../text/localized.js';
import { plainText } from '../text/markup.js';
import { formatDay, formatSpan } from '../time/clock.js';
import { findItem, touched } from './applyEdit.js';
import { personOf } from './editPeople.js';

const NAME_LENGTH = 60;
const JAPANESE_HEADING_LENGTH = 32;

function cut(text, length) {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}

const titleOf = (record, language) => plainText(localized(record, 'title', language)).replace(/\s+/g, ' ');

/** A session's code or a talk's number, with the start of its title. */
export const itemName = (record, language) =>
  cut(`${record.number ?? localized(record, 'code', language)} ${titleOf(record, language)}`.trim(), NAME_LENGTH);

// Each gives a heading and a sentence.
const WORDS = {
  ja: {
    delay: ({ item, was, now, day, minutes, followers, rooms }) => [
      '時間変更',
      `${day}の「${item}」は${Math.abs(minutes)}分${minutes > 0 ? '遅れて' : '繰り上げて'}、${now}に行います（変更前 ${was}）。` +
        (followers > 0 ? `${rooms}のその後のセッション${followers}件も同様です。` : ''),
    ],
    room: ({ item, now, day, rooms, oldRooms }) => [
      '会場変更',
      `${day} ${now}の「${item}」の会場は、${oldRooms && `${oldRooms}から`}${rooms}に変更になりました。`,
    ],
    role: ({ item, kind, leaver, joiner }) => {
      const role = kind === 'chair' ? '座長' : '演者';
      const change = !joiner
        ? `${leaver}さんは欠席です`
        : leaver
          ? `${leaver}さんに代わり${joiner}さんが務めます`
          : `${joiner}さんが加わります`;
      return [`${role}変更`, `「${item}」の${role}は、${change}。`];
    },
    cancel: ({ item, now, day, cancelled = true }) =>
      cancelled
        ? ['中止', `${day} ${now}の「${item}」は中止になりました。`]
        : ['中止の取り消し', `${day} ${now}の「${item}」は予定どおり行います。`],
    withdraw: ({ item, withdrawn = true }) =>
      withdrawn
        ? ['演題取り下げ', `演題「${item}」は取り下げになりました。`]
        : ['取り下げの取り消し', `演題「${item}」は予定どおり発表されます。`],
    title: ({ item, title }) => ['タイトル訂正', `「${item}」のタイトルを訂正しました。正しくは「${title}」です。`],
    abstract: ({ item }) => ['抄録の訂正', `演題「${item}」の抄録を訂正しました。`],
  },
  en: {
    delay: ({ item, was, now, day, minutes, followers, rooms }) => [
      'New time',
      `"${item}" on ${day} starts ${Math.abs(minutes)} min ${minutes > 0 ? 'later' : 'earlier'}: ${now} instead of ${was}.` +
        (followers > 0 ? ` So does the rest of the day in ${rooms}.` : ''),
    ],
    room: ({ item, now, day, rooms, oldRooms }) => [
      'New room',
      `"${item}" (${day}, ${now}) moves${oldRooms && ` from ${oldRooms}`} to ${rooms}.`,
    ],
    role: ({ item, kind, leaver, joiner }) => {
      const change = !joiner
        ? `${leaver} is no longer a`
        : leaver
          ? `${joiner} replaces ${leaver} as`
          : `${joiner} joins as`;
      return [`Change of ${kind}`, `${change} ${kind} of "${item}".`];
    },
    cancel: ({ item, now, day, cancelled = true }) =>
      cancelled
        ? ['Cancelled', `"${item}" (${day}, ${now}) is cancelled.`]
        : ['Taking place', `"${item}" (${day}, ${now}) takes place after all.`],
    withdraw: ({ item, withdrawn = true }) =>
      withdrawn
        ? ['Withdrawn', `The talk "${item}" is withdrawn.`]
        : ['Taking place', `The talk "${item}" takes place after all.`],
    title: ({ item, title }) => ['Title corrected', `The title of "${item}" now reads "${title}".`],
    abstract: ({ item }) => ['Abstract corrected', `The abstract of "${item}" has been corrected.`],
  },
};

function wordsFor(before, after, edit, language) {
  const [old, record] = [findItem(before, edit), findItem(after, edit)];
  const nameOf = (named) => named && cut(localized(named, 'name', language), NAME_LENGTH);
  const roomsOf = ({ roomIds }) => {
    const names = roomIds.map((id) => nameOf(after.rooms.find((room) => room.id === id)));
    return cut(names.join(language === 'ja' ? '・' : ', '), 3 * NAME_LENGTH);
  };
  const item = itemName(old, language);
  const [heading, sentence] = (WORDS[language][edit.kind] ?? WORDS[language].role)({
    ...edit,
    item,
    title: cut(titleOf(record, language), 500),
    leaver: nameOf(before.people.find(({ id }) => id === edit.replaces)),
    joiner: edit.person && nameOf(personOf(before, edit.person).record),
    ...(edit.type === 'session' && {
      day: formatDay(record.start, language),
      was: formatSpan(old.start, old.end),
      now: formatSpan(record.start, record.end),
      rooms: roomsOf(record),
      oldRooms: roomsOf(old),
      followers: touched(before, after, 'session').length - 1,
    }),
  });
  return { heading, item, sentence };
}

/** `{summary: {ja, en}, notice: {title, body}}` for the edit that made the content `after` of `before`. */
export function describeEdit(before, after, edit) {
  const [ja, en] = ['ja', 'en'].map((language) => wordsFor(before, after, edit, language));
  const inJapanese = cut(`【${ja.heading}】${ja.item}`, JAPANESE_HEADING_LENGTH);
  const inEnglish = en.item === ja.item ? en.heading : `${en.heading}: ${en.item}`;
  return {
    summary: { ja: ja.sentence, en: en.sentence },
    notice: {
      title: cut(`${inJapanese} / ${inEnglish}`, NOTICE_LIMITS.title),
      body: `${ja.sentence}\n\n${en.sentence}`,
    },
  };
}
