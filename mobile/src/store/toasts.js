import { createSlice, nanoid } from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer.js';

const slice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `{text, tone, action}`: tone is 'info', 'success' or 'danger', and the optional action is `{label, run}`. */
    showToast: {
      prepare: (toast) => ({ payload: { id: nanoid(), tone: 'info', ...toast } }),
      reducer: (_, { payload }) => payload,
    },
    toastDismissed: () => null,
  },
}).injectInto(rootReducer);

export const { showToast, toastDismissed } = slice.actions;
export const selectToast = slice.selectSlice;
