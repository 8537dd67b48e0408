import { knownFilters, NO_FILTERS } from '@congress/core/program/filters.js';
import { useCallback, useMemo, useState } from 'react';
import { useProgram } from './useProgram.js';

/** Search's own choice of Program's filters: one left on in the Program tab must not hide results here. */
export function useSearchFilters() {
  const program = useProgram();
  const [chosen, setChosen] = useState(NO_FILTERS);
  const toggle = useCallback(
    (filter, id) =>
      setChosen(({ [filter]: ids, ...others }) => ({
        ...others,
        [filter]: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      })),
    [],
  );
  const clear = useCallback(() => setChosen(NO_FILTERS), []);
  return { filters: useMemo(() => knownFilters(program, chosen), [program, chosen]), toggle, clear };
}
