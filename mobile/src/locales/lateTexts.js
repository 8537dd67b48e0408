import { areas } from './areas.js';
import { addTexts } from './i18n.js';

addTexts(areas);

// In development, an edited text shows without a reload.
module.hot?.accept();
