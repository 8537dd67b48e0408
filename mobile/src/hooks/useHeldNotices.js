import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

/**
 * After `hold()` the `shown` notices keep their order, so that none pushes aside the one being read. New and corrected
 * ones are counted as `waiting` until `release()`, or until the screen is left.
 */
export function useHeldNotices(notices) {
  const [held, setHeld] = useState(null);
  const release = useCallback(() => setHeld(null), []);
  useFocusEffect(useCallback(() => release, [release]));

  const view = useMemo(() => {
    if (!held) return { shown: notices, waiting: 0 };
    const byId = new Map(notices.map((notice) => [notice.id, notice]));
    const shown = held.flatMap(({ id }) => byId.get(id) ?? []);
    const unchanged = held.filter(({ id, updatedAt }) => byId.get(id)?.updatedAt === updatedAt);
    return { shown, waiting: notices.length - unchanged.length };
  }, [notices, held]);
  return { ...view, hold: () => setHeld((earlier) => earlier ?? notices), release };
}
