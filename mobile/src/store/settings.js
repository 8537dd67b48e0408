import { createSlice } from '@reduxjs/toolkit';
import { i18n, resolveLanguage } from '../locales/i18n.js';
import { readValues, writeValue } from '../platform/keyValue.js';
import { setPageLanguage } from '../platform/system.js';
import { problemText } from './problems.js';
import { showToast } from './toasts.js';

// Preferences and dismissed hints, one key each. All are read before the first screen, so keep them small.
const PREFIX = 'setting/';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: 'system', theme: 'system' },
  reducers: { settingsChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

const { settingsChanged } = settingsSlice.actions;

/** Undefined for a setting that was never changed. */
export const selectSetting = (state, name) => settingsSlice.selectSlice(state)[name];

/** Also run on coming to the foreground: Android changes the system language without restarting the app. */
export const applyLanguage = () => (_, getState) => {
  const language = resolveLanguage(selectSetting(getState(), 'language'));
  if (i18n.language !== language) i18n.changeLanguage(language);
  setPageLanguage(language);
};

export const loadSettings = () => async (dispatch) => {
  const stored = await readValues(PREFIX).catch(() => []);
  dispatch(settingsChanged(Object.fromEntries(stored.map(([key, value]) => [key.slice(PREFIX.length), value]))));
  dispatch(applyLanguage());
};

export const changeSetting = (name, value) => async (dispatch) => {
  dispatch(settingsChanged({ [name]: value }));
  if (name === 'language') dispatch(applyLanguage());
  try {
    await writeValue(PREFIX + name, value);
  } catch (error) {
    dispatch(showToast({ text: i18n.t(problemText(error)), tone: 'danger' }));
  }
};
