// What the template holds under each header: a line of help for every column, and examples.
import { STANDARD_TERM_ROWS } from './standardTerms.js';

export const REMARK = '※';
export const EXAMPLE = '（例）';

const ENGLISH = '英語表示用。省略できます。';
const IMAGE = 'PNG・JPEG・WebP のファイル名。画像はこのファイルと同じフォルダに置き、一緒に取り込みます。';
const COLOR = '#2B6CB0 のような色コード。空欄なら自動で決まります。';
const PERMANENT = '必須。重複しない記号。お気に入りとメモが紐づくため、公開後は変えないでください。';
const TITLE = '日本語・英語の少なくとも一方が必須。<SUP> <SUB> <I> <B> <U> <BR> が使えます。';

export const HELP = {
  congress: {
    id: '必須。大会ごとの半角英数字（jacr2027 など）。公開後は変えないでください。',
    nameJa: '必須。アプリに表示する大会名。',
    nameEn: ENGLISH,
    shortNameJa: 'ヘッダーとホーム画面のアイコンに出す短い名前。全角6字（英字なら12字）程度まで。空欄なら大会名です。',
    shortNameEn: ENGLISH,
    color: 'アプリの基調色。#14606E のような色コード。空欄なら標準の紺色です。',
    logo: `${IMAGE}正方形で 512 ピクセル以上がアイコンに向きます。`,
    url: '大会ウェブサイトのアドレス（https://…）。',
    contact: '事務局のメールアドレスや電話番号。参加者全員に公開されます。',
    timeZone: '空欄なら Asia/Tokyo。',
    privacyUrl: '大会のプライバシーポリシーのアドレス（https://…）。空欄ならアプリ標準の文面を表示します。',
  },
  sessions: {
    id: PERMANENT,
    code: '「シンポジウム1」など、主題と分けて表示する名前。あとから変更できます。',
    codeEn: ENGLISH,
    titleJa: TITLE,
    titleEn: ENGLISH,
    category: '必須。「カテゴリ」シートを使う場合は、その名前に合わせます。',
    room: '複数なら ; で区切ります。空欄は全会場にまたがる帯（休憩など）になります。',
    date: '必須。2027/7/17 のように年から入力します。',
    start: '必須。9:00 のように入力します。',
    end: '必須。日付をまたぐときは 25:30 のように入力します。',
    chairs: '「氏名 (所属)」を ; か改行で区切ります。役割は「コメンテーター: 氏名」。',
    noteJa: '持ち物などの短い注意書き。参加者全員に公開されます。',
    noteEn: ENGLISH,
    labels:
      '「指導士単位; 要事前申込」のように ; で区切ります。「単位」「事前登録」の列を足して ○ を付けても構いません。',
    sponsor: '共催する企業・団体の名前。アプリが「共催」を添えて表示します。',
    sponsorEn: ENGLISH,
    cancelled: '中止するセッションは、行を消さずに「中止」と入力します。',
    talkMinutes: '質疑を含めた分数（8 など）。時刻のない演題の開始時刻の目安に使います。',
    descriptionJa: '企画の趣旨など。パスワードなしで誰でも読めるので、抄録は入れないでください。',
    descriptionEn: ENGLISH,
  },
  talks: {
    id: PERMANENT,
    sessionId: '必須。「セッション」シートのID。行の順が発表順になります。',
    number: 'プログラムに表示する番号。あとから変更できます。',
    titleJa: TITLE,
    titleEn: ENGLISH,
    start: '省略できます。日付はセッションと同じです。',
    end: '省略できます。',
    authors: '; 、 改行で区切り、「氏名1,2)」か「氏名 (所属)」と書きます。発表者に ○、同姓同名には #2 を付けます。',
    affiliations: '「1) A大学 2) B病院」のように番号を付けます。1つだけなら番号は不要です。',
    authorsEn: '著者と同じ順・同じ人数で ; 区切り。省略できます。',
    affiliationsEn: '所属と同じ順・同じ数。省略できます。',
    abstractJa: 'パスワードを入力した参加者だけが読めます。',
    abstractEn: ENGLISH,
    withdrawn: '取り下げた演題は、行を消さずに「取り下げ」と入力します。',
    keywords: '; で区切ります。パスワードなしで表示・検索されます。',
    board: 'ポスターを掲示するパネルの番号。',
  },
  rooms: {
    nameJa: '行の順が表示順になります。シートが空ならセッションから自動で作ります。',
    nameEn: ENGLISH,
    floor: '「フロア」シートのフロア名。省略できます。',
    x: '図の左端からの位置（0〜1）。',
    y: '図の上端からの位置（0〜1）。',
    w: '図に対する幅（0〜1）。',
    h: '図に対する高さ（0〜1）。',
  },
  categories: {
    nameJa: 'シートが空ならセッションから自動で作ります。',
    nameEn: ENGLISH,
    color: COLOR,
  },
  labels: {
    nameJa: 'セッションに付けるバッジの名前。シートが空ならセッションから自動で作ります。',
    nameEn: ENGLISH,
    color: COLOR,
    descriptionJa: 'バッジをタップすると表示されます。単位の申請方法など。',
    descriptionEn: ENGLISH,
  },
  exhibitors: {
    nameJa: '行の順が表示順になります。企業展示がなければ空のままにします。',
    nameEn: ENGLISH,
    booth: 'A-1 など。',
    url: '出展者のウェブサイトのアドレス（https://…）。',
    descriptionJa: '展示内容の紹介。参加者全員に公開されます。',
    descriptionEn: ENGLISH,
    logo: IMAGE,
    room: '「会場」シートの会場名。フロアマップで場所を示します。',
  },
  people: {
    nameJa: '著者・座長と同じ表記。全角半角と空白の違いは無視します。',
    nameEn: ENGLISH,
    nameKana: '人名索引の並び順と検索に使います。',
    spellings: '同じ人の別の書き方（山﨑と山崎など）。複数なら ; で区切ります。',
    onePerson: '所属が違っても同じ人だと確かめたら ○ を入力します。',
  },
  floors: {
    label: '1F など。フロアマップが不要なら空のままにします。',
    labelEn: ENGLISH,
    image: IMAGE,
  },
  guide: {
    kind: '「概要」「アクセス」のほか、「単位」「託児」など自由に付けられます。',
    titleJa: '日本語・英語の少なくとも一方が必須。',
    titleEn: ENGLISH,
    bodyJa: '改行はそのまま表示されます。【見出し】だけの行は見出しに、URL・メール・電話番号はリンクになります。',
    bodyEn: ENGLISH,
    images: '画像のファイル名。複数なら ; で区切ります。',
  },
  terms: {
    words:
      '検索で同じ語として扱う表記を ; で区切り、1行に1組。以下は言語モデルが作成したもので、医療者の確認は受けていません。このまま公開されるので、確認のうえ自由に直してください。',
  },
};

const DAY = new Date('2027-07-17T00:00:00Z');
// A fraction of a day, as Excel keeps it. Versions of write-excel-file differ on which Date stands for that.
const clock = (hours, minutes) => (hours + minutes / 60) / 24;

// Every name and title holds EXAMPLE, which is how the importer keeps them out of a real program. The terms are meant
// for a real one.
export const EXAMPLES = {
  congress: [
    {
      id: 'template-example',
      nameJa: '（例）第1回 学術集会',
      nameEn: '（例）The 1st Annual Meeting',
      timeZone: 'Asia/Tokyo',
    },
  ],
  sessions: [
    {
      id: 'EX-S1',
      code: '（例）シンポジウム1',
      titleJa: '（例）心不全の運動療法',
      titleEn: '（例）Exercise in Heart Failure',
      category: '（例）シンポジウム',
      room: '（例）第1会場',
      date: DAY,
      start: clock(9, 0),
      end: clock(10, 30),
      chairs: '（例）山田 太郎 (A大学); コメンテーター: 佐藤 花子 (B病院)',
      labels: '（例）指導士単位',
      sponsor: '（例）C株式会社',
    },
    {
      id: 'EX-S2',
      titleJa: '（例）休憩',
      category: '（例）その他',
      date: DAY,
      start: clock(10, 30),
      end: clock(10, 45),
    },
  ],
  talks: [
    {
      id: 'EX-T1',
      sessionId: 'EX-S1',
      number: '1-1',
      titleJa: '（例）peak VO<SUB>2</SUB> と予後',
      start: clock(9, 0),
      end: clock(9, 15),
      authors: '（例）鈴木 一郎1)、○高橋 恵1,2)',
      affiliations: '1) （例）A大学 2) B病院',
      authorsEn: '（例）Ichiro Suzuki; Megumi Takahashi',
      affiliationsEn: '1) （例）A University 2) B Hospital',
      abstractJa: '（例）【目的】…【方法】…【結果】…【結論】…',
      keywords: '（例）心不全; 運動耐容能',
    },
    {
      id: 'EX-T2',
      sessionId: 'EX-S1',
      number: '1-2',
      titleJa: '（例）在宅での運動指導',
      authors: '（例）田中 健 (B病院)',
    },
  ],
  rooms: [{ nameJa: '（例）第1会場', nameEn: '（例）Room 1' }],
  categories: [
    { nameJa: '（例）シンポジウム', nameEn: '（例）Symposium', color: '#2B6CB0' },
    { nameJa: '（例）その他', nameEn: '（例）Other' },
  ],
  labels: [
    { nameJa: '（例）指導士単位', nameEn: '（例）Credits', descriptionJa: '（例）入退室時に参加証を読み取ります。' },
  ],
  exhibitors: [{ nameJa: '（例）C株式会社', nameEn: '（例）C Inc.', booth: 'A-1', room: '（例）第1会場' }],
  people: [{ nameJa: '（例）山田 太郎', nameEn: '（例）Taro Yamada', nameKana: '（例）やまだ たろう' }],
  floors: [{ label: '（例）1F', image: 'floor1.png' }],
  guide: [
    {
      kind: '概要',
      titleJa: '（例）開催概要',
      titleEn: '（例）Overview',
      bodyJa: '（例）会期：2027年7月17日(土)',
      bodyEn: '（例）July 17, 2027',
    },
  ],
  terms: STANDARD_TERM_ROWS,
};

/** With the example of templates that have no sponsor column, which staff may still be filling in. */
export const KNOWN_EXAMPLES = {
  ...EXAMPLES,
  sessions: [...EXAMPLES.sessions, { ...EXAMPLES.sessions[0], noteJa: '（例）共催：C株式会社' }],
};
