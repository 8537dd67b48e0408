import { abstractsLocked } from '../abstracts/slice.js';
import { listen } from '../listen.js';
import { eraseAbstractIndex } from './indexes.js';

// An erase that fails is tried again at the next launch, which dispatches the same action while locked.
export const startSearch = () => listen([abstractsLocked], () => eraseAbstractIndex().catch(() => {}));
