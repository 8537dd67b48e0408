import { CONGRESS } from '../congress.js';
import { table } from '../tables.js';

const square = (side, parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 100 100" font-family="Noto Sans CJK JP, sans-serif">` +
  `<rect width="100" height="100" fill="#FFFFFF"/>${parts}</svg>`;

// A heart, crossed by a pulse that rises like a stair.
const congress = square(
  512,
  `<path d="M50 84C28 68 15 55 15 39a18.5 18.5 0 0 1 35-8a18.5 18.5 0 0 1 35 8c0 16-13 29-35 45z" fill="${CONGRESS.color}"/>` +
    '<path d="M24 54h12l5-13 8 25 6-18h9l8-9" fill="none" stroke="#FFFFFF" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>' +
    '<circle cx="72" cy="39" r="4.5" fill="#F8B200"/>',
);

const monogram = ({ nameEn, color }) =>
  square(
    256,
    `<circle cx="50" cy="50" r="42" fill="${color}"/><circle cx="50" cy="50" r="35" fill="none" stroke="#FFFFFF" stroke-width="1.5"/>` +
      `<text x="50" y="66" font-size="44" font-weight="700" fill="#FFFFFF" text-anchor="middle">${nameEn[0]}</text>`,
  );

/** Each as its file name and its drawing. */
export const LOGOS = [
  [CONGRESS.logo, congress],
  ...table('exhibitors')
    .filter(({ color }) => color)
    .map((exhibitor) => [`logo-${exhibitor.key}.png`, monogram(exhibitor)]),
];
