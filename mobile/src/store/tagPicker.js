import { createSlice } from '@reduxjs/toolkit';

/** The `{type, id}` whose tags are being picked away from its own screen, or null. */
export const tagPickerSlice = createSlice({
  name: 'tagPicker',
  initialState: null,
  reducers: {
    tagPickerOpened: (_, { payload }) => payload,
    tagPickerClosed: () => null,
  },
});

export const { tagPickerOpened, tagPickerClosed } = tagPickerSlice.actions;
export const selectTagPickerTarget = tagPickerSlice.selectSlice;
