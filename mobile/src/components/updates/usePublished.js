import { clockOf, congressTime } from '@congress/core/time/clock.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

/** "Published Sat, Jul 17 08:30", in the event's time like every other time in the app. */
export function usePublished(publishedAt) {
  const { t, day } = useLocale();
  const time = congressTime(useProgram(), Date.parse(publishedAt));
  return t('updates.published', { when: `${day(time)} ${clockOf(time)}` });
}
