import { isBusy, withRetries } from '../../api/retry.js';
import { requestToken } from '../../api/unlock.js';
import { i18n } from '../../locales/i18n.js';
import { readInstallId } from '../installId.js';
import { problemOf } from '../problems.js';
import { selectCongressId } from '../program/slice.js';
import { checkForUpdate } from '../program/update.js';
import { showToast } from '../toasts.js';
import { acceptGrant, lockAbstracts, refreshAbstracts } from './refresh.js';
import { attemptEnded, closeUnlockSheet, openUnlockSheet, selectUnlockSheet, stageReached } from './sheet.js';
import { blockedFor, passwordAccepted, passwordRefused, selectWaitSeconds } from './wait.js';

/** Keeps asking a crowded server for as long as the sheet is open. */
const askServer = (password) => async (dispatch, getState) => {
  const installId = await readInstallId();
  return withRetries(() => requestToken(password, installId), {
    when: isBusy,
    onWait: () => dispatch(stageReached('busy')),
    isWanted: () => selectUnlockSheet(getState()).open,
  });
};

const explainRefusal = (error) => (dispatch) => {
  switch (error.code) {
    case 'wrong_password':
      dispatch(passwordRefused());
      return 'incorrect';
    case 'too_large':
      return 'incorrect';
    case 'blocked':
      dispatch(blockedFor(error.retryAfter));
      return 'blocked';
    case 'busy':
      return 'busy';
    default:
      return problemOf(error);
  }
};

/** Resolves to a problem, or to null once the token is stored. */
const obtainToken = (password) => async (dispatch, getState) => {
  const grant = await dispatch(askServer(password));
  dispatch(passwordAccepted());
  if (grant.congressId !== selectCongressId(getState())) {
    const outcome = await dispatch(checkForUpdate());
    if (grant.congressId !== selectCongressId(getState())) {
      return outcome === 'current' || outcome === 'updated' ? 'otherCongress' : outcome;
    }
  }
  await dispatch(acceptGrant(grant));
  return null;
};

/** An open sheet shows what went wrong. Whoever closed it meanwhile is told by a toast. */
const tellIfClosed = (key) => (dispatch, getState) => {
  const { open, stage } = selectUnlockSheet(getState());
  if (open) return;
  const action = { label: i18n.t('abstracts.enterPassword'), run: () => dispatch(openUnlockSheet()) };
  dispatch(showToast({ text: i18n.t(key), tone: 'danger', ...(stage === 'typing' && { action }) }));
};

const failAttempt = (problem) => (dispatch) => {
  dispatch(attemptEnded(problem));
  dispatch(tellIfClosed(problem === 'blocked' ? 'abstracts.tooManyTries' : `abstracts.problems.${problem}`));
};

export const submitPassword = (typed) => async (dispatch, getState) => {
  if (selectUnlockSheet(getState()).stage !== 'typing' || selectWaitSeconds(getState())) return;
  const password = typed.trim();
  if (!password) {
    dispatch(attemptEnded('empty'));
    return;
  }
  dispatch(stageReached('checking'));
  const problem = await dispatch(obtainToken(password)).catch((error) => dispatch(explainRefusal(error)));
  if (problem) {
    dispatch(failAttempt(problem));
    return;
  }
  dispatch(stageReached('downloading'));
  const downloadProblem = await dispatch(refreshAbstracts());
  if (downloadProblem === 'revoked') dispatch(failAttempt('server'));
  else if (downloadProblem) dispatch(tellIfClosed(`abstracts.download.${downloadProblem}`));
};

/** For when the abstracts have arrived, which may be several retries after the password was accepted. */
export const finishUnlock = () => (dispatch, getState) => {
  const { open, stage } = selectUnlockSheet(getState());
  if (!open && stage !== 'downloading') return;
  dispatch(attemptEnded());
  dispatch(closeUnlockSheet());
  dispatch(showToast({ text: i18n.t('abstracts.unlocked'), tone: 'success' }));
};

export const lockAgain = () => async (dispatch) => {
  try {
    await dispatch(lockAbstracts());
    dispatch(showToast({ text: i18n.t('abstracts.lockedAgain'), tone: 'success' }));
  } catch {
    dispatch(showToast({ text: i18n.t('abstracts.lockFailed'), tone: 'danger' }));
  }
};
