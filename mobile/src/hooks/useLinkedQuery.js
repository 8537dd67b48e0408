import { useCallback, useEffect, useRef, useState } from 'react';

// Browsers limit how often an address may change, and servers how long it may be.
const SETTLE_MS = 300;
const MAX_LINKED = 200;

/**
 * A query that is kept in the route's `q`, so that a reload or a shared link brings it back. `type` takes what the
 * field reports. `fill` sets the text from outside, and changes the `fieldKey` that an uncontrolled field needs for it.
 */
export function useLinkedQuery(route, navigation) {
  const linked = route.params?.q ?? '';
  const [query, type] = useState(linked);
  const [fieldKey, setFieldKey] = useState(0);
  const fill = useCallback((text) => {
    type(text);
    setFieldKey((key) => key + 1);
  }, []);

  // The browser's Back can restore an address from a moment before the last keystroke. That is no new link.
  const ownLinks = useRef([linked]);
  useEffect(() => {
    if (!ownLinks.current.includes(linked)) {
      ownLinks.current = [linked];
      fill(linked);
    }
  }, [linked, fill]);

  const wanted = query.length > MAX_LINKED ? '' : query;
  useEffect(() => {
    if (wanted === linked) return undefined;
    const timer = setTimeout(() => {
      ownLinks.current = [linked, wanted];
      navigation.setParams({ q: wanted || undefined });
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [wanted, linked, navigation]);

  return { query, fieldKey, type, fill };
}
