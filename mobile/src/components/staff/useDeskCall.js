import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useBusy } from '../../hooks/useBusy.js';
import { useIsMounted } from '../../hooks/useIsMounted.js';
import { useLocale } from '../../hooks/useLocale.js';

/**
 * `attempt(thunk, then, onError)` dispatches the thunk and passes on its result. If it fails, `failure` is
 * `{error, retry}`, for a Problem.
 */
export function useDeskCall() {
  const dispatch = useDispatch();
  const [busy, whileBusy] = useBusy();
  const isMounted = useIsMounted();
  const [failure, setFailure] = useState(null);
  const attempt = (thunk, then, onError) =>
    whileBusy(async () => {
      setFailure(null);
      try {
        const result = await dispatch(thunk);
        then?.(result);
      } catch (error) {
        // A sign-in can replace the page, and nobody would then see the result, such as a new password.
        setFailure({ error, retry: () => isMounted() && attempt(thunk, then, onError) });
        onError?.(error);
      }
    });
  return { attempt, busy, failure };
}

/**
 * `{data, error, reload}` of the thunk `load(argument)`. It runs again whenever the screen comes into view, since a
 * colleague may have been at work, and in another language. The last `data` stays meanwhile.
 */
export function useDeskData(load, argument) {
  const dispatch = useDispatch();
  const { language } = useLocale();
  const [state, setState] = useState({});
  const [round, setRound] = useState(0);
  useFocusEffect(
    useCallback(() => {
      let isWanted = true;
      dispatch(load(argument)).then(
        (data) => isWanted && setState({ data }),
        (error) => isWanted && setState(({ data }) => ({ data, error })),
      );
      return () => void (isWanted = false);
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the language and the round only ask for another run
    }, [dispatch, load, argument, language, round]),
  );
  return { ...state, reload: () => setRound((last) => last + 1) };
}
