export const CONGRESS = {
  nameJa: '架空心臓リハビリ学会 2027',
  nameEn: 'Fictional Cardiac Rehab 2027',
  shortNameJa: '架空心リハ2027',
  shortNameEn: 'Fictional CR27',
  color: '#14606E',
  logo: 'logo.png',
  url: 'https://example.org/congress2027',
  contact: 'jimukyoku@example.org',
  timeZone: 'Asia/Tokyo',
};

export const LABELS = {
  credits: {
    nameJa: '指導士単位',
    nameEn: 'Instructor credits',
    color: '#B3265E',
    descriptionJa: '心臓リハビリテーション指導士の更新単位の対象です。入室時と退室時に参加証を読み取ります。',
    descriptionEn: 'Counts toward renewing the instructor certificate. Have your badge scanned as you enter and leave.',
  },
  booking: {
    nameJa: '要事前申込',
    nameEn: 'Booking required',
    color: '#C05621',
    descriptionJa: '定員があります。https://example.org/congress2027/hands-on からお申し込みください。',
    descriptionEn: 'Places are limited. Book at https://example.org/congress2027/hands-on.',
  },
  ticket: {
    nameJa: '整理券',
    nameEn: 'Ticket',
    color: '#8A6D0B',
    descriptionJa: '当日の朝，参加受付の横で配布します。開始5分後に無効となります。',
    descriptionEn: 'Handed out each morning beside Registration. It expires 5 minutes after the start.',
  },
  english: {
    nameJa: 'English',
    nameEn: 'English',
    color: '#2B6CB0',
    descriptionJa: '発表と討論を英語で行います。',
    descriptionEn: 'Talks and discussion are in English.',
  },
  onDemand: {
    nameJa: 'オンデマンド',
    nameEn: 'On demand',
    color: '#2F7D5B',
    descriptionJa: '8月2日から31日まで，大会ウェブサイトで録画を視聴できます。',
    descriptionEn: 'The recording is on the congress website from 2 to 31 August.',
  },
};

/** The names of the labels that the `number`th session of a kind has. */
export function labelsOf({ key }, number, content) {
  const applies = {
    credits: key === 'EL' || (['SY', 'HS'].includes(key) && number % 2 === 1),
    booking: key === 'HS',
    ticket: key === 'LS',
    english: !content.ja,
    onDemand: ['KL', 'SY'].includes(key) || (key === 'EL' && number <= 6),
  };
  return Object.keys(LABELS).flatMap((label) => (applies[label] ? LABELS[label].nameJa : []));
}
