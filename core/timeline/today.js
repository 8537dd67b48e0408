import { congressTime, dayOf } from '../time/clock.js';
import { timelineDays } from './layout.js';

/** The day to show at `now`: today, or yesterday while only its sessions still run; null outside the congress. */
export function currentDay(program, now) {
  const days = timelineDays(program);
  const today = dayOf(congressTime(program, now));
  const running = [...days.values()].filter(
    (day) => day.start <= now && now < day.end && day.items.some((item) => item.start <= now && now < item.end),
  );
  if (running.length) return running[running.length - 1].day;
  return days.has(today) ? today : null;
}
