import { PRESIDENT } from './cast.js';
import { ACCESS_MAP } from './venue.js';

const sections = (entries) =>
  entries.map(([heading, ...lines]) => [`【${heading}】`, ...lines].join('\n')).join('\n\n');

export const GUIDE_PAGES = [
  {
    kind: 'overview',
    titleJa: '開催概要',
    titleEn: 'About the congress',
    bodyJa: sections([
      [
        'この学会は架空です',
        '人物，施設，企業，研究結果はすべてアプリの見本として作ったもので，実在のものとは関係ありません。診療の参考にはしないでください。',
      ],
      ['テーマ', '動く，つなぐ，生きる ― すべての人に心臓リハビリテーションを'],
      ['会期', '2027年7月17日（土）・18日（日）'],
      ['会場', '星凪国際会議場（星凪市みなと1-1）'],
      ['会長', `${PRESIDENT.ja}（星凪大学病院 循環器内科）`],
      ['参加受付・クローク', '1階 エントランス', '17日 7:45〜17:30，18日 7:45〜15:00（クロークは16:45まで）'],
      [
        '発表される方へ',
        'セッション開始の30分前までに，2階のPC受付で発表データを確認してください。ポスターは当日の9:30までに掲示してください。',
      ],
      ['ランチョンセミナー', '整理券は当日の朝，参加受付の横で配布します。開始5分後に無効となります。'],
      ['抄録の閲覧', 'ポケットプログラムの見開きに印刷されたパスワードが必要です。'],
      [
        'お問い合わせ',
        '運営事務局：jimukyoku@example.org',
        '会期中の電話：03-0000-2027',
        '最新情報は大会ウェブサイト（https://example.org/congress2027）をご覧ください。',
      ],
    ]),
    bodyEn: sections([
      [
        'This congress is fictional',
        'Its people, institutions, companies and findings were made up to show the app. Do not use them to guide care.',
      ],
      ['Theme', 'Move, Connect, Live: Cardiac Rehabilitation for All'],
      ['Dates', 'Saturday 17 and Sunday 18 July 2027'],
      ['Venue', 'Hoshinagi Convention Center, 1-1 Minato, Hoshinagi'],
      ['President', `${PRESIDENT.en}, Department of Cardiology, Hoshinagi University Hospital`],
      [
        'Registration and cloakroom',
        'Entrance hall, 1F',
        '17 July 7:45–17:30; 18 July 7:45–15:00 (cloakroom until 16:45)',
      ],
      [
        'For presenters',
        'Check your slides at the PC Desk on 2F at least 30 minutes before your session. Put posters up by 9:30 on the day.',
      ],
      [
        'Luncheon seminars',
        'Tickets are handed out each morning beside Registration. They expire 5 minutes after the start.',
      ],
      ['Reading abstracts', 'You need the password printed on the two-page spread of the pocket program.'],
      [
        'Contact',
        'Secretariat: jimukyoku@example.org',
        'During the congress: +81-3-0000-2027',
        'The latest news is at https://example.org/congress2027.',
      ],
    ]),
    images: '',
  },
  {
    kind: 'access',
    titleJa: '会場へのアクセス',
    titleEn: 'Getting to the venue',
    bodyJa: sections([
      ['星凪国際会議場', '星凪市みなと1-1（地名，路線，地図はすべて架空です）'],
      ['電車', '星凪駅 南口から大通りを直進，徒歩12分', '臨海線 会議場前駅から徒歩2分'],
      ['バス', '星凪駅 南口3番のりばから無料シャトルバスで5分（7:30〜18:00，15分間隔）'],
      ['飛行機', '星凪空港からリムジンバスで35分，「国際会議場」下車'],
      ['車', '駐車場は200台です。混雑が見込まれるため，公共交通機関をご利用ください。'],
      ['バリアフリー', '正面入口に段差はありません。2階へは中央のエレベーターをご利用ください。'],
    ]),
    bodyEn: sections([
      ['Hoshinagi Convention Center', '1-1 Minato, Hoshinagi. The places, lines and map are fictional.'],
      [
        'By train',
        '12 minutes on foot from the south exit of Hoshinagi Station, straight down the avenue',
        '2 minutes on foot from Kaigijo-mae Station on the Rinkai Line',
      ],
      [
        'By bus',
        '5 minutes by free shuttle from stop 3 at the south exit of Hoshinagi Station, every 15 minutes from 7:30 to 18:00',
      ],
      ['By air', '35 minutes by airport bus from Hoshinagi Airport to the Convention Center stop'],
      ['By car', 'There are only 200 parking spaces, so please use public transport if you can.'],
      ['Step-free access', 'The main entrance has no steps. The central elevator goes to 2F.'],
    ]),
    images: ACCESS_MAP,
  },
  {
    kind: '単位',
    titleJa: '単位の取得',
    titleEn: 'Earning credits',
    bodyJa: sections([
      ['対象セッション', '「指導士単位」のラベルが付いたセッションです。プログラムの絞り込みで一覧にできます。'],
      [
        '受講の記録',
        '入室時と退室時に，会場入口で参加証を読み取ります。開始から10分を過ぎた入室と途中退室は単位になりません。',
      ],
      ['申請', '8月31日までに https://example.org/congress2027/credits から申請してください。この単位制度は架空です。'],
      ['お問い合わせ', '1階の単位受付，または credits@example.org へ。'],
    ]),
    bodyEn: sections([
      ['Which sessions count', 'Those with the label Instructor credits. The filter in Program lists them.'],
      [
        'Recording attendance',
        'Have your badge scanned as you enter and leave. Arriving over 10 minutes late or leaving early earns no credit.',
      ],
      ['Claiming', 'Claim by 31 August at https://example.org/congress2027/credits. The scheme is fictional.'],
      ['Questions', 'Ask at the credit desk on 1F, or write to credits@example.org.'],
    ]),
  },
  {
    kind: '会場サービス',
    titleJa: '託児・Wi-Fi・救護',
    titleEn: 'Childcare, Wi-Fi and first aid',
    bodyJa: sections([
      [
        '託児室',
        '生後6か月から小学3年生までお預かりします。前日までに https://example.org/congress2027/childcare からお申し込みください。',
      ],
      ['Wi-Fi', 'ロビーと企業展示会場で使えます。接続方法は参加証の裏面をご覧ください。'],
      ['救護・落とし物', '1階の参加受付，または 03-0000-2028 へご連絡ください。AEDは各階のエレベーター横にあります。'],
    ]),
    bodyEn: sections([
      [
        'Childcare',
        'For children from 6 months to 9 years. Book by the day before at https://example.org/congress2027/childcare.',
      ],
      ['Wi-Fi', 'In the lobbies and the Exhibition Hall. The back of your badge tells how to connect.'],
      [
        'First aid and lost property',
        'Go to Registration on 1F, or call +81-3-0000-2028. There is an AED beside the elevator on each floor.',
      ],
    ]),
  },
];
