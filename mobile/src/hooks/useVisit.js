import { MINUTE } from '@congress/core/time/clock.js';
import { currentDay } from '@congress/core/timeline/today.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { cameToForeground, wentToBackground } from '../store/connection.js';
import { listen } from '../store/listen.js';
import { selectProgram } from '../store/program/slice.js';

/** Longer than a talk and its questions, so that a phone put away for one keeps its place. */
const A_WHILE = 20 * MINUTE;

/**
 * For a tab that opens at the current time: `[visit, startVisit]`, where `visit` counts the times that it should go
 * there again. One starts by itself when the user comes back to the app or the tab after a while, on a congress day.
 * Reading a page that was opened from the tab is no absence.
 */
export function useVisit() {
  const store = useStore();
  const navigation = useNavigation();
  const { key } = useRoute();
  const [visit, setVisit] = useState(0);
  const startVisit = useCallback(() => setVisit((count) => count + 1), []);

  useEffect(() => {
    let inForeground = true;
    let lastSeen = Date.now();
    function look() {
      const { routes, index } = navigation.getState();
      if (!inForeground || routes[index].key !== key) return;
      const now = Date.now();
      if (Math.abs(now - lastSeen) >= A_WHILE && currentDay(selectProgram(store.getState()), now)) startVisit();
      lastSeen = now;
    }
    // Also notices a computer that slept without a word.
    const timer = setInterval(look, MINUTE);
    const stops = [
      () => clearInterval(timer),
      navigation.addListener('focus', look),
      store.dispatch(
        listen([cameToForeground, wentToBackground], (action) => {
          inForeground = cameToForeground.match(action);
          look();
        }),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [store, navigation, key, startVisit]);

  return [visit, startVisit];
}
