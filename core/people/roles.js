// The roles of those who lead a session: the Japanese name, the English name, and other words for the same.
const ROLES = [
  ['座長', 'Chair', 'Chairperson', 'Chairman', 'Chairmen', 'Session Chair'],
  ['共同座長', 'Co-chair'],
  ['副座長', 'Vice Chair'],
  ['議長', 'Presiding Officer'],
  ['司会', 'Moderator', '司会者', '総合司会', '司会進行', '進行'],
  ['モデレーター', 'Moderator'],
  ['コメンテーター', 'Commentator', 'コメンテイター'],
  ['指定討論者', 'Discussant', '指定討論', '討論者', 'ディスカッサント', 'ディスカッサー'],
  ['指定発言', 'Invited Remarks', '指定発言者'],
  ['特別発言', 'Special Remarks', '特別発言者'],
  ['総括', 'Closing Remarks', '総括発言'],
  ['オーガナイザー', 'Organizer', 'Organiser', '企画', '企画者', 'Convener', 'Convenor'],
  ['コーディネーター', 'Coordinator'],
  ['ファシリテーター', 'Facilitator'],
  ['アドバイザー', 'Adviser', 'Advisor', '助言者'],
  ['パネリスト', 'Panelist', 'Panellist', 'パネラー'],
  ['シンポジスト', 'Symposium Speaker'],
  ['審査委員長', 'Head Judge', '審査員長'],
  ['審査員', 'Judge', '審査委員'],
  ['講評', 'Reviewer', '講評者'],
  ['タイムキーパー', 'Timekeeper', '計時'],
  ['演者', 'Speaker', '講演者', '登壇者'],
  ['発表者', 'Presenter', 'Presenting Author'],
  ['講師', 'Lecturer'],
  ['インストラクター', 'Instructor'],
  ['チューター', 'Tutor'],
  ['オブザーバー', 'Observer'],
  ['ゲスト', 'Guest'],
];

// Case, spaces, a plural and a last long vowel make no other role.
const keyOf = (word) =>
  word
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s-]|(s|\(s\)|ー)$/g, '');

const FIRST_LETTERS = new Set(ROLES.flat().map((word) => word[0]));
let byWord;

/** `{ja, en}` for a word that names a known role. */
export function findRole(word) {
  byWord ??= new Map(
    [...ROLES].reverse().flatMap(([ja, en, ...others]) => [ja, en, ...others].map((name) => [keyOf(name), { ja, en }])),
  );
  // An import asks this of every name, and few start as a role does.
  if (word[0] >= '一' && word[0] <= '鿿' && !FIRST_LETTERS.has(word[0])) return undefined;
  return byWord.get(keyOf(word));
}

const JAPANESE = /[\u3040-\u30ff\u4e00-\u9fff\uff66-\uff9f]/;

/** A role as the workbook wrote it, in `language`. One that is not known may give both, as 症例提示/Case Presenter. */
export function roleIn(role, language) {
  const parts = role.split(/[/／]/).map((part) => part.trim());
  const inLanguage = (text) => JAPANESE.test(text) === (language === 'ja');
  if (parts.length === 2 && inLanguage(parts[0]) !== inLanguage(parts[1])) return parts.find(inLanguage);
  return inLanguage(role) ? role : (findRole(role)?.[language] ?? role);
}
