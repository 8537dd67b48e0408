import { loadSharedScript } from '../platform/scripts.js';

export const loadLateParts = () => loadSharedScript().then(() => import('./lateParts.js'));
