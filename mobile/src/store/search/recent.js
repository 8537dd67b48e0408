import { fold } from '@congress/core/text/fold.js';
import { changeSetting, selectSetting } from '../settings.js';

const SETTING = 'recentSearches';
const MAX_RECENT = 8;
// Anything longer was pasted, and settings are read at launch.
const MAX_LENGTH = 100;
const NONE = [];

export const selectRecentSearches = (state) => selectSetting(state, SETTING) ?? NONE;

export const rememberSearch = (typed) => (dispatch, getState) => {
  const query = typed.trim();
  if (query.length > MAX_LENGTH || fold(query) === '') return;
  const others = selectRecentSearches(getState()).filter((earlier) => fold(earlier) !== fold(query));
  dispatch(changeSetting(SETTING, [query, ...others].slice(0, MAX_RECENT)));
};

export const forgetSearches = () => changeSetting(SETTING, NONE);
