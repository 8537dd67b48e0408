export { areas as launchAreas } from './areas.js';
