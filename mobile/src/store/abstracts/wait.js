import { createSlice } from '@reduxjs/toolkit';
import { readValue, writeValue } from '../../platform/keyValue.js';
import { listen } from '../listen.js';

// The wait ends by the clock, which runs on while the app is closed, or by the time that the app runs, if the clock is
// set back. Setting it forward gains nothing: the server keeps the same wait.

const MAX_FAILURES = 5;
const WAIT_SECONDS = 60;
const KEY = 'unlock-wait';

export const unlockWaitSlice = createSlice({
  name: 'unlockWait',
  initialState: { failures: 0, seconds: 0 },
  reducers: {
    waitRestored: (_, { payload }) => payload,
    passwordRefused: ({ failures }) =>
      failures + 1 < MAX_FAILURES ? { failures: failures + 1, seconds: 0 } : { failures: 0, seconds: WAIT_SECONDS },
    blockedFor: (_, { payload }) => ({ failures: 0, seconds: Math.min(payload || WAIT_SECONDS, WAIT_SECONDS) }),
    passwordAccepted: () => ({ failures: 0, seconds: 0 }),
    ticked: (state, { payload }) => ({ ...state, seconds: payload }),
  },
});

const { waitRestored, ticked } = unlockWaitSlice.actions;
export const { passwordRefused, blockedFor, passwordAccepted } = unlockWaitSlice.actions;
export const selectWaitSeconds = (state) => unlockWaitSlice.selectSlice(state).seconds;
export const selectTriesLeft = (state) => MAX_FAILURES - unlockWaitSlice.selectSlice(state).failures;

/** What is left of `seconds` that began at the clock time `since`. */
const leftOf = (seconds, since) => Math.max(0, seconds - Math.max(0, Math.round((Date.now() - since) / 1000)));

export const startWait = () => (dispatch, getState) => {
  let timer;
  let stopped = false;
  const countDown = () => {
    clearInterval(timer);
    const seconds = selectWaitSeconds(getState());
    if (!seconds || stopped) return;
    const [since, end] = [Date.now(), performance.now() + seconds * 1000];
    timer = setInterval(() => {
      const left = Math.min(leftOf(seconds, since), Math.max(0, Math.round((end - performance.now()) / 1000)));
      if (!left) clearInterval(timer);
      dispatch(ticked(left));
    }, 1000);
  };
  // If this cannot be stored, the server still holds the device to its wait.
  const save = () =>
    writeValue(KEY, { ...unlockWaitSlice.selectSlice(getState()), savedAt: Date.now() }).catch(() => {});

  const changes = [passwordRefused, blockedFor, passwordAccepted];
  const stops = [dispatch(listen([...changes, waitRestored], countDown)), dispatch(listen([...changes, ticked], save))];
  readValue(KEY).then(
    (stored) =>
      stored &&
      dispatch(waitRestored({ failures: stored.failures, seconds: leftOf(stored.seconds, stored.savedAt ?? 0) })),
    () => {},
  );
  return () => {
    stopped = true;
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
};
