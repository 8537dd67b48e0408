import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { accountProblemText } from '../store/account/problems.js';
import { useBusy } from './useBusy.js';
import { useLocale } from './useLocale.js';

/** `attempt(thunk, then)` dispatches the thunk and passes on its result. If either fails, `problem` says why. */
export function useAttempt() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [busy, whileBusy] = useBusy();
  const [problem, setProblem] = useState(null);

  const attempt = (thunk, then) =>
    whileBusy(async () => {
      setProblem(null);
      try {
        const result = await dispatch(thunk);
        await then?.(result);
      } catch (error) {
        setProblem(accountProblemText(error));
      }
    });

  return { attempt, busy, problem: problem && t(problem) };
}
