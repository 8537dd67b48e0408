import { table } from '../tables.js';
import { PLAN_SIZE } from '../venue.js';

const INK = '#215878';
const ROOM = { fill: '#DDEAF3', stroke: INK };
const HALL = { fill: '#E2F0E4', stroke: '#3C7350' };
const FACILITY = { fill: '#ECECEC', stroke: '#8A8A8A' };

const text = (x, y, size, content, { weight = 500, fill = '#1A1A1A', anchor = 'middle' } = {}) =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${fill}" text-anchor="${anchor}">${content}</text>`;

const box = ({ x, y, w, h }, { fill, stroke }) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="10" fill="${fill}" stroke="${stroke}" stroke-width="3"/>`;

const line = (d, stroke, width, extra = '') =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" ${extra}/>`;

const label = (x, y, ja, en, size = 24, fill = '#333333') =>
  text(x, y - 3, size, ja, { weight: 700, fill }) + text(x, y + size - 1, size * 0.82, en, { fill });

const facility = (x, y, w, h, ja, en, colors = FACILITY) =>
  box({ x, y, w, h }, colors) + label(x + w / 2, y + h / 2, ja, en);

const sheet = (height, parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${PLAN_SIZE} ${height}" font-family="Noto Sans CJK JP, sans-serif">` +
  `<rect width="${PLAN_SIZE}" height="${height}" fill="#FFFFFF"/>${parts.join('')}</svg>`;

function room(place) {
  const [x, y] = [place.x + place.w / 2, place.y + place.h / 2];
  const numbered = typeof place.key === 'number';
  return (
    box(place, numbered ? ROOM : HALL) +
    text(x, y - 14, numbered ? 44 : 36, place.ja, { weight: 700 }) +
    text(x, y + 26, 30, place.en) +
    text(x, y + 62, 22, place.placeJa, { fill: '#555555' })
  );
}

const DESK = { fill: '#FFF3CF', stroke: '#A87900' };
const STAIRS = [
  facility(315, 465, 190, 90, 'エスカレーター', 'Escalator'),
  facility(515, 465, 170, 90, 'エレベーター', 'Elevator'),
];
const toilets = (y) => [50, 820].map((x) => facility(x, y, 130, 90, 'トイレ', 'Toilets'));

const FACILITIES = {
  '1F': [
    ...toilets(465),
    facility(415, 610, 190, 90, 'クローク', 'Cloakroom'),
    facility(415, 730, 190, 100, '参加受付', 'Registration', DESK),
    line('M440 950H580', '#FAF8F3', 10),
    `<path d="M510 925l22 36h-44z" fill="${INK}"/>`,
    label(510, 880, '正面入口', 'Main Entrance', 24, INK),
  ],
  '2F': [
    ...toilets(405),
    facility(385, 610, 230, 100, 'PC受付', 'PC Desk', DESK),
    facility(310, 810, 160, 120, '休憩所', 'Lounge'),
    facility(480, 810, 150, 120, '救護室', 'First Aid'),
  ],
};

export const drawFloor = (floor) =>
  sheet(PLAN_SIZE, [
    text(30, 66, 54, floor, { weight: 700, fill: INK, anchor: 'start' }),
    text(970, 42, 24, '星凪国際会議場（架空）', { fill: '#555555', anchor: 'end' }),
    text(970, 70, 20, 'Hoshinagi Convention Center (fictional)', { fill: '#555555', anchor: 'end' }),
    box({ x: 30, y: 90, w: 940, h: 860 }, { fill: '#FAF8F3', stroke: '#555555' }),
    ...table('rooms')
      .filter((place) => place.floor === floor)
      .map(room),
    ...STAIRS,
    ...FACILITIES[floor],
  ]);

const STATION = { fill: '#FFFFFF', stroke: '#333333' };

export const drawAccess = () =>
  sheet(760, [
    '<rect width="1000" height="760" fill="#F3F1EA"/>',
    '<path d="M0 640C200 610 330 690 560 680S860 640 1000 660V760H0z" fill="#C9E2F0"/>',
    box({ x: 60, y: 410, w: 240, h: 150 }, { fill: '#D5E8D0', stroke: '#D5E8D0' }),
    line('M0 250H1000M0 380H1000M780 0V600M130 130V380', '#FFFFFF', 22),
    line('M380 130V600H1000', '#FFFFFF', 44),
    line('M0 100H1000', '#555555', 12),
    line('M0 100H1000', '#FFFFFF', 6, 'stroke-dasharray="26 26"'),
    line('M480 122H800Q900 122 900 220V480', '#00838F', 9),
    line('M380 145V500H440', '#C0392B', 8, 'stroke-dasharray="2 16" stroke-linecap="round"'),
    facility(250, 55, 260, 90, '星凪駅', 'Hoshinagi Station', STATION),
    facility(805, 455, 180, 90, '会議場前駅', 'Kaigijo-mae', STATION),
    box({ x: 445, y: 420, w: 310, h: 145 }, { fill: INK, stroke: INK }),
    label(600, 490, '星凪国際会議場', 'Convention Center', 36, '#FFFFFF'),
    facility(445, 280, 170, 76, '市役所', 'City Hall'),
    facility(625, 280, 130, 76, '駐車場', 'Parking'),
    label(530, 190, '南口・バスのりば', 'South Exit, buses'),
    label(265, 312, '徒歩12分', '12 min walk', 28, '#A93226'),
    label(180, 483, 'みなと公園', 'Minato Park'),
    label(950, 305, '臨海線', 'Rinkai', 24, '#006670'),
    label(240, 705, '星凪湾', 'Hoshinagi Bay', 24, INK),
    text(980, 740, 22, '架空の地図 Fictional map', { fill: INK, anchor: 'end' }),
    text(50, 55, 30, '↑N', { weight: 700 }),
  ]);
