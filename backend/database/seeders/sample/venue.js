import { table } from './tables.js';

/** The side of the square on which rooms are laid out. */
export const PLAN_SIZE = 1000;

export const FLOORS = [
  { label: '1階', labelEn: '1F', image: 'floor-1.png' },
  { label: '2階', labelEn: '2F', image: 'floor-2.png' },
];

export const ACCESS_MAP = 'access.png';

/** Building 0 is the one on the maps. The others are the annexes of a scaled-up congress. */
export const roomName = (room, building) =>
  building === 0
    ? { nameJa: room.ja, nameEn: room.en }
    : { nameJa: `${building + 1}号館 ${room.ja}`, nameEn: `Building ${building + 1} ${room.en}` };

const placeOnMap = ({ floor, x, y, w, h }) => ({
  floor: FLOORS.find(({ labelEn }) => labelEn === floor).label,
  x: x / PLAN_SIZE,
  y: y / PLAN_SIZE,
  w: w / PLAN_SIZE,
  h: h / PLAN_SIZE,
});

export function roomRows(scale) {
  const rooms = table('rooms');
  return Array.from({ length: scale }, (_, building) =>
    rooms.map((room) => ({ ...roomName(room, building), ...(building === 0 && placeOnMap(room)) })),
  ).flat();
}
