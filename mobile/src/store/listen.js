import { addListener, isAnyOf } from '@reduxjs/toolkit';

/** Dispatched, this runs `effect(action)` after each of the given actions, and gives a function that stops it. */
export const listen = (actionCreators, effect) => addListener({ matcher: isAnyOf(...actionCreators), effect });
