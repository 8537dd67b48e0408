import { byKey, table } from './tables.js';

export function exhibitorRows() {
  const hall = byKey(table('rooms')).get('X');
  return table('exhibitors').map(({ key, color, ...texts }, index) => ({
    ...texts,
    booth: `E-${index + 1}`,
    url: `https://example.org/exhibitors/${key}`,
    logo: color && `logo-${key}.png`,
    room: hall.ja,
  }));
}
