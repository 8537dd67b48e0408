import { NO_FILTERS, knownFilters } from '@congress/core/program/filters.js';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { selectProgram } from './program/slice.js';

export const filtersSlice = createSlice({
  name: 'filters',
  initialState: NO_FILTERS,
  reducers: {
    filterToggled(state, { payload: { filter, id } }) {
      state[filter] = state[filter].includes(id)
        ? state[filter].filter((other) => other !== id)
        : [...state[filter], id];
    },
    /** Yesterday's choice of day would hide today's sessions. */
    dayBegan(state, { payload: today }) {
      if (state.days.every((day) => day < today)) state.days.length = 0;
    },
    labelChosen: (_, { payload: id }) => ({ ...NO_FILTERS, labelIds: [id] }),
    filtersCleared: () => NO_FILTERS,
  },
});

export const { dayBegan, filterToggled, labelChosen, filtersCleared } = filtersSlice.actions;
export const selectFilters = createSelector([selectProgram, filtersSlice.selectSlice], knownFilters);
