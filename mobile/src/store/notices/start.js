import { cameToForeground, reconnected } from '../connection.js';
import { listen } from '../listen.js';
import { programOpened } from '../program/slice.js';
import { refreshNotices } from './thunks.js';

export const startNotices = () => (dispatch) => {
  const refresh = () => dispatch(refreshNotices());
  refresh();
  return dispatch(listen([cameToForeground, reconnected, programOpened], refresh));
};
