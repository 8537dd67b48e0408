import { isTimeZone } from '@congress/core/time/zone.js';
import { selectProgram } from './slice.js';

/** A zone's rules take several frames to load, which would otherwise delay the first screen that shows a clock. */
export const loadTimeZone = () => (_, getState) => {
  const timer = setTimeout(() => isTimeZone(selectProgram(getState()).eventTimeZone), 1000);
  return () => clearTimeout(timer);
};
