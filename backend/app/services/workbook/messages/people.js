import { HARM, kagi, listEn, listJa, quote } from './wording.js';

const MOST_READ = 20;

function describe({ name, affiliations, speaker, role }) {
  const places = affiliations.length > 0 ? ` (${affiliations.join(' / ')})` : '';
  return `${role ? `${role}: ` : ''}${speaker ? '○' : ''}${name}${places}`;
}

const people = (reading) =>
  reading.slice(0, MOST_READ).map(describe).join('; ') + (reading.length > MOST_READ ? '; …' : '');

/** A cell that could be read another way. Its params are `{written, reading: [{name, affiliations, speaker, role}]}`. */
const doubt = (en, ja) => ({
  harm: HARM.wrong,
  en: ({ written, reading }) =>
    `${quote(written)} was read as ${reading.length} ${reading.length === 1 ? 'person' : 'people'}: ${people(reading)}. ${en}`,
  ja: ({ written, reading }) =>
    `${kagi(written)}を、次の${reading.length}名として読みました: ${people(reading)}。${ja}`,
});

const refusal = (en, ja) => ({
  en: ({ written }) => `${quote(written)} ${en}`,
  ja: ({ written }) => `${kagi(written)}${ja}`,
});

export default {
  name_missing: refusal(
    'has a number or sign with no name. Write each name before its number, as in 山田 太郎1,2); 佐藤 花子3).',
    'に、氏名のない番号や記号があります。「山田 太郎1,2)、佐藤 花子3)」のように、氏名のすぐ後に番号を書いてください。',
  ),
  name_has_tag: refusal(
    'has a tag in the name. Remove the tag and, if it marks the speaker, put ○ before the name.',
    'の氏名にタグが入っています。タグを削除してください。発表者の印であれば、代わりに氏名の前に ○ を付けます。',
  ),
  name_has_role: refusal(
    'has a role inside the name. Write the role before a colon, as in 座長: 山田 太郎. If it is the name, put { } around it.',
    'の氏名に役割が入っています。「座長: 山田 太郎」のように、役割の後にコロンを書いてください。これが名前であれば { } で囲んでください。',
  ),
  name_has_address: refusal(
    'holds a mail or web address, which would be published. Remove it.',
    'にメールアドレスかURLが入っており、このままでは公開されます。削除してください。',
  ),
  name_too_long: refusal(
    'is too long for a name, or reads as a sentence. Check that it is in the right column, and write people as 山田 太郎 (A大学); 佐藤 花子 (B病院).',
    'は、氏名としては長すぎるか、文章のようです。列がずれていないか確かめ、「山田 太郎 (A大学)、佐藤 花子 (B病院)」のように書いてください。',
  ),
  bracket_unpaired: refusal(
    'has a bracket without its partner. Add or remove the bracket.',
    'の括弧が対になっていません。括弧を足すか、削除してください。',
  ),
  affiliation_as_person: refusal(
    'names an institution where a person should stand. Write the name, then the affiliation in brackets: 山田 太郎 (A大学). If the institution itself is the author, put { } around it.',
    'は、氏名の位置に所属機関が入っています。「山田 太郎 (A大学)」のように、氏名の後の括弧に所属を書いてください。団体そのものが著者であれば { } で囲んでください。',
  ),
  role_among_authors: refusal(
    "is a role that an author cannot have. Move that person to the session's chairs, or remove the role and put ○ before the speaker.",
    'は、著者には付けられない役割です。その人をセッションの「座長」欄に移すか、役割を削除して発表者の前に ○ を付けてください。',
  ),
  people_garbled: refusal(
    'has garbled characters. Type them again, or save the original file as .xlsx or "CSV UTF-8".',
    'が文字化けしています。入力し直すか、元のファイルを .xlsx か「CSV UTF-8」で保存し直してください。',
  ),
  affiliations_misnumbered: refusal(
    'does not give one number to each affiliation. Write them as 1) A大学 2) B病院, with the same numbers after the names.',
    'は、所属と番号が1対1になっていません。「1) A大学 2) B病院」のように書き、氏名の後にも同じ番号を付けてください。',
  ),
  ditto_without_original: refusal(
    'says "the same", but nothing that it could repeat stands before it in this cell. Write it in full.',
    'の「同」が指すものが、このセルにありません。省略せずに書いてください。',
  ),
  too_many_people: {
    en: ({ most }) =>
      `The cell has more than ${most} names and affiliations. List the main authors, and the rest as one group in { }.`,
    ja: ({ most }) =>
      `氏名と所属が${most}件を超えています。主な著者だけを書き、残りは団体名を { } で囲んで書いてください。`,
  },
  affiliation_number_twice: {
    en: ({ label }) => `Two affiliations have the number ${label}. Number them 1), 2), 3) and so on.`,
    ja: ({ label }) => `番号 ${label} の所属が2つあります。1)、2)、3) の順に番号を付けてください。`,
  },
  affiliation_not_listed: {
    en: ({ name, label }) =>
      `${quote(name)} points to affiliation ${label}, which this row does not list. Add it to the affiliations cell, correct the number, or write the affiliation in brackets in its place.`,
    ja: ({ name, label }) =>
      `${kagi(name)}の所属番号 ${label} に当たる所属が、この行にありません。所属欄に追加するか、番号を直すか、番号の代わりに括弧で所属を書いてください。`,
  },
  english_count_differs: {
    en: ({ english, japanese }) =>
      `This cell lists ${english} and the Japanese lists ${japanese}. They are matched by position, so give the same ones in the same order, with ; between them.`,
    ja: ({ english, japanese }) =>
      `英語は${english}件、日本語は${japanese}件です。順番で対応させるため、同じ数を同じ順に ; で区切って書いてください。`,
  },
  person_twice: {
    en: ({ name }) => `${quote(name)} is in this row twice. Remove one or, for a namesake, write ${name}#2.`,
    ja: ({ name }) =>
      `${kagi(name)}がこの行に2回あります。一方を削除するか、同姓同名の別人なら「${name}#2」と書いてください。`,
  },
  listed_twice: {
    en: ({ name, otherRow, other }) =>
      `Row ${otherRow} gives ${quote(name)} as ${quote(other)}. Keep one row or, for a namesake, write ${name}#2 here and in the program.`,
    ja: ({ name, otherRow, other }) =>
      `${otherRow}行目では${kagi(name)}が${kagi(other)}になっています。1行にまとめるか、同姓同名の別人なら、ここと演題・座長の欄で「${name}#2」と書いてください。`,
  },
  spelling_claimed: {
    en: ({ name, otherRow }) =>
      `${quote(name)} also has a part in the other spellings of row ${otherRow}. List all the spellings of one person in one row.`,
    ja: ({ name, otherRow }) =>
      `${kagi(name)}は${otherRow}行目の別表記とも関係しています。1人の別表記は1つの行にまとめてください。`,
  },

  people_doubtful: doubt(
    'If that is wrong, put ; between people, an affiliation in ( ), and { } around what is one name.',
    '違う場合は、人と人の間に ; を入れ、所属は ( ) に入れ、1人の氏名は { } で囲んでください。',
  ),
  name_doubtful: doubt(
    'A name is that of a group, or holds a number or sign. Put an affiliation in ( ) after its person, close its number as in 山田 太郎1), remove what is not the name, or put { } around a name that is right.',
    '団体名か、数字や記号の入った氏名があります。所属なら氏名の後の ( ) に入れ、所属番号なら「山田 太郎1)」と書き、氏名でない部分は削除し、このままでよければ { } で囲んでください。',
  ),
  affiliation_doubtful: doubt(
    "If that is wrong, write each person's affiliation in brackets, or ( ) for none: 山田 太郎 (A大学); 佐藤 花子 ().",
    '違う場合は「山田 太郎 (A大学); 佐藤 花子 ()」のように、1人ずつ括弧で所属を書いてください。所属がなければ空の括弧にします。',
  ),
  affiliations_unnumbered: doubt(
    'There are several affiliations, and not every person has a number. Write 山田 太郎1) and 1) A大学 2) B病院, or ( ) after someone who has none.',
    '所属が複数あるのに、番号のない人がいます。「山田 太郎1)」「1) A大学 2) B病院」のように番号を付けてください。所属のない人には空の括弧 () を付けます。',
  ),
  bracket_doubtful: doubt(
    'A bracket was taken for a reading or an English name. If it is an affiliation, put { } inside it: 山田 太郎 ({さくら}).',
    '括弧の中を、ふりがなか英語の氏名として読みました。所属であれば「山田 太郎 ({さくら})」のように、括弧の中を { } で囲んでください。',
  ),
  bracket_left_out: doubt(
    "A bracket was taken for a remark or a profession, and left out. If it is an affiliation, put { } inside it: 山田 太郎 ({花王}). To show a chair's turn, write it as a role: 前半: 山田 太郎.",
    '括弧の中は注記か職種とみなし、載せません。所属であれば「山田 太郎 ({花王})」のように、括弧の中を { } で囲んでください。座長の担当を載せるには「前半: 山田 太郎」と書きます。',
  ),
  bracket_as_affiliation: doubt(
    'A bracket with no word such as 大学 or Hospital was taken for an affiliation. If it is a remark, remove it. If it is right, { } inside it ends this warning: 山田 太郎 ({花王}).',
    '「大学」「病院」などの語がない括弧を、所属として読みました。注記であれば削除してください。所属で正しければ、「山田 太郎 ({花王})」のように { } で囲むとこの警告は出なくなります。',
  ),
  role_doubtful: doubt(
    'If that is wrong, give each person a role, and put an affiliation in brackets: 座長: 山田 太郎 (A大学); コメンテーター: 佐藤 花子.',
    '違う場合は「座長: 山田 太郎 (A大学); コメンテーター: 佐藤 花子」のように1人ずつ役割を書き、所属は括弧に入れてください。',
  ),
  speaker_doubtful: doubt(
    'If ○ is not on the speaker, remove labels such as 発表者: and put ○ before the speaker alone.',
    '○ の人が発表者でなければ、「発表者:」などの見出しを削除し、発表者の前にだけ ○ を付けてください。',
  ),
  speaker_not_author: doubt(
    'The speaker is not among the authors, and was put before them. If they are there, spell the name the same in both cells.',
    '発表者が著者の中にいないため、先頭に加えました。著者に含まれているなら、両方の欄で氏名の表記をそろえてください。',
  ),
  signs_ignored: {
    harm: HARM.wrong,
    en: ({ signs, name, count }) =>
      `The sign ${signs.join(' ')} was left out of ${count} ${count === 1 ? 'name' : 'names'}, first ${quote(name)}. If it marks the speaker, replace it with ○.`,
    ja: ({ signs, name, count }) =>
      `${kagi(name)}など${count}件の氏名に付いた記号 ${signs.join(' ')} は読み飛ばしました。発表者の印であれば ○ に置き換えてください。`,
  },
  names_alike: {
    harm: HARM.untidy,
    en: ({ names }) =>
      `${listEn(names.map(quote))} may be one person, and are listed apart. If they are one, spell them alike, or put one under nameJa (氏名) and the other under spellings (別表記) in the people sheet. If not, add #2 to one.`,
    ja: ({ names }) =>
      `${listJa(names.map(kagi))}は同じ人かもしれませんが、別人として載せます。同じ人なら表記をそろえるか、「人名」シートの「氏名」に一方を、「別表記」にもう一方を書いてください。別人なら一方に #2 を付けてください。`,
  },
  possible_namesakes: {
    harm: HARM.untidy,
    en: ({ people: found }) =>
      `Each of these is listed as one person, but appears with unrelated affiliations: ${listEn(found.map(({ name, affiliations }) => `${name} (${affiliations.map(quote).join(', ')})`))}. For a namesake, add #2 to the name. For one person, enter ○ under onePerson (同一人物) in the people sheet.`,
    ja: ({ people: found }) =>
      `次の氏名は異なる所属で登場しますが、それぞれ1人として載せます: ${listJa(found.map(({ name, affiliations }) => name + affiliations.map(kagi).join('')))}。同姓同名の別人なら氏名に #2 を付け、同じ人なら「人名」シートの「同一人物」に ○ を入力してください。`,
  },
  name_lost_character: {
    harm: HARM.wrong,
    en: ({ name }) =>
      `${quote(name)} may have lost a character when it was saved as Shift_JIS. Type it again, and save as .xlsx or "CSV UTF-8".`,
    ja: ({ name }) =>
      `${kagi(name)}は、Shift_JIS で保存したときに文字が失われたようです。入力し直し、.xlsx か「CSV UTF-8」で保存してください。`,
  },
  name_private_character: {
    harm: HARM.wrong,
    en: ({ name }) =>
      `${quote(name)} has a user-defined character (外字), which phones cannot show. Use a standard one.`,
    ja: ({ name }) => `${kagi(name)}に外字があり、スマートフォンでは表示できません。標準の文字に置き換えてください。`,
  },
  readings_missing: {
    harm: HARM.missing,
    en: ({ count, total, unordered }) =>
      `${count} of the ${total} people with a name in kanji have no reading. The name index orders them by their English name, which ${unordered} lack too. Enter nameKana (ふりがな) in the people sheet.`,
    ja: ({ count, total, unordered }) =>
      `漢字の氏名${total}名のうち${count}名にふりがながありません。人名索引では英語の氏名で並べますが、${unordered}名はそれもありません。「人名」シートに「ふりがな」を入力してください。`,
  },
  listed_unused: {
    harm: HARM.untidy,
    en: ({ people: unused }) =>
      `Left out because no session or talk has them: ${listEn(unused.map(({ name, row }) => `${quote(name)} (row ${row})`))}. Check the spelling if they should appear.`,
    ja: ({ people: unused }) =>
      `どのセッションにも演題にも登場しないため、載せません: ${listJa(unused.map(({ name, row }) => `${kagi(name)}（${row}行目）`))}。載せるべき人であれば、表記を確かめてください。`,
  },
};
