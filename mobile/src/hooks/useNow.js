import { MINUTE } from '@congress/core/time/clock.js';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { cameToForeground } from '../store/connection.js';
import { listen } from '../store/listen.js';

/** The time in milliseconds, renewed as each minute begins and on coming to the foreground. */
export function useNow() {
  const dispatch = useDispatch();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer;
    const schedule = () => (timer = setTimeout(renew, MINUTE - (Date.now() % MINUTE)));
    function renew() {
      clearTimeout(timer);
      setNow(Date.now());
      schedule();
    }
    schedule();
    const stopListening = dispatch(listen([cameToForeground], renew));
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [dispatch]);
  return now;
}
