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
    filtersCleared: () => NO_FILTERS,
  },
});

export const { filterToggled, filtersCleared } = filtersSlice.actions;
export const selectFilters = createSelector([selectProgram, filtersSlice.selectSlice], knownFilters);
