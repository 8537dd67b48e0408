import { createSlice } from '@reduxjs/toolkit';

export const starredChangesSlice = createSlice({
  name: 'starredChanges',
  // Null until read. Then `{congressId, unread}`, with `{targetType, targetId, kind}` for each change, newest first.
  initialState: null,
  reducers: { starredChangesSet: (_, { payload }) => payload },
});

export const { starredChangesSet } = starredChangesSlice.actions;
