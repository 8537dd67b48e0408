import { minutesUntil } from '@congress/core/now/whatsOn.js';

/** '25 min', '2 h' or '1 h 30 min'. */
export function lengthUntil(time, now, t) {
  const total = minutesUntil(time, now);
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
  return t(`now.length.${parts.hours === 0 ? 'minutes' : parts.minutes === 0 ? 'hours' : 'both'}`, parts);
}
