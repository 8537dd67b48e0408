import { createSlice, nanoid } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** `{text, tone, action}`: tone is 'info', 'success' or 'danger', and the action `{label, run}`, or a list of them. */
    showToast: {
      prepare: (toast) => ({ payload: { id: nanoid(), tone: 'info', ...toast } }),
      reducer: (_, { payload }) => payload,
    },
    toastDismissed: () => null,
  },
});

export const { showToast, toastDismissed } = toastSlice.actions;
export const selectToast = toastSlice.selectSlice;
