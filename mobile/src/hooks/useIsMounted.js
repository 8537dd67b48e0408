import { useCallback, useEffect, useRef } from 'react';

/** A function for long-running work to ask whether its component is still there. */
export function useIsMounted() {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return useCallback(() => isMounted.current, []);
}
