import { fold } from '@congress/core/text/fold.js';
import { createAction } from '@reduxjs/toolkit';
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

export const searchesForgotten = createAction('search/forgotten');

/** The one that the Search tab still shows goes too. */
export const forgetSearches = () => (dispatch) => {
  dispatch(searchesForgotten());
  return dispatch(changeSetting(SETTING, NONE));
};
