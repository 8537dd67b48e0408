import { addListener, isAnyOf } from '@reduxjs/toolkit';

/** A thunk that runs `effect(action)` after each of the given actions, and returns a function that stops it. */
export const listen = (actionCreators, effect) => (dispatch) =>
  dispatch(addListener({ matcher: isAnyOf(...actionCreators), effect }));
