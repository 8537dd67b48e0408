import { filterSessions } from '@congress/core/program/filters.js';
import { currentDay } from '@congress/core/timeline/today.js';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Pill } from '../../components/common/Pill.js';
import { Screen } from '../../components/common/Screen.js';
import { NowButton } from '../../components/now/NowButton.js';
import { FilterBar } from '../../components/program/FilterBar.js';
import { filterOptions } from '../../components/program/filterOptions.js';
import { FilterSheet } from '../../components/program/FilterSheet.js';
import { SessionList } from '../../components/program/SessionList.js';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useVisit } from '../../hooks/useVisit.js';
import { dayBegan, filterToggled, filtersCleared, selectFilters } from '../../store/filters.js';

export function ProgramScreen() {
  const locale = useLocale();
  const { t } = locale;
  const dispatch = useDispatch();
  const program = useProgram();
  const filters = useSelector(selectFilters);
  const sessions = useMemo(() => filterSessions(program, filters), [program, filters]);
  const options = useMemo(() => filterOptions(program, locale), [program, locale]);
  const [browsing, setBrowsing] = useState(null);
  const toggle = useCallback((filter, id) => dispatch(filterToggled({ filter, id })), [dispatch]);
  // What was chosen in a sheet moves into view. A pill tapped in its row stays under the finger.
  const [inFront, setInFront] = useState({});
  const closeSheet = () => {
    setInFront({ ...inFront, [browsing]: filters[browsing] });
    setBrowsing(null);
  };
  const clear = () => {
    setInFront({});
    dispatch(filtersCleared());
  };

  const today = currentDay(program, useNow());
  useEffect(() => {
    if (today) dispatch(dayBegan(today));
  }, [dispatch, today]);
  const [visit, startVisit] = useVisit();
  const goToNow = () => {
    if (!filters.days.includes(today)) filters.days.forEach((day) => toggle('days', day));
    startVisit();
  };
  // A new choice of filters is shown from its first session, and a new visit from now.
  const choice = JSON.stringify(filters);
  const [shown, setShown] = useState({ choice, visit, revisited: false });
  if (shown.choice !== choice || shown.visit !== visit) setShown({ choice, visit, revisited: shown.visit !== visit });

  // Otherwise the filters scroll away with the list.
  const fixed = !useIsCramped();
  const bar = (
    <FilterBar options={options} filters={filters} inFront={inFront} onToggle={toggle} onBrowse={setBrowsing} />
  );
  const filtering = Object.values(filters).some((chosen) => chosen.length > 0);
  const clearPill = filtering && sessions.length > 0 && (
    <Pill label={t('program.clear')} icon="close" onPress={clear} />
  );
  return (
    <Screen
      back={false}
      title={t('shell.tabs.Program')}
      subtitle={t('program.count', { count: sessions.length })}
      actions={
        <>
          {fixed && clearPill}
          {today && <NowButton onPress={goToNow} />}
        </>
      }
    >
      {fixed && bar}
      <SessionList
        // A new list starts at the top and draws one screenful. Filters inside it must not be drawn anew, or lose focus.
        key={fixed ? `${visit} ${choice}` : visit}
        sessions={sessions}
        subject={choice}
        // Filters that scroll with the list must be seen when it first opens.
        fromNow={shown.revisited || (fixed && !filtering)}
        ListHeaderComponent={
          fixed ? null : (
            <>
              {bar}
              {clearPill}
            </>
          )
        }
        ListEmptyComponent={
          sessions.length ? null : (
            <EmptyState icon="funnel-outline" title={t('program.noMatch')} hint={t('program.noMatchHint')}>
              <Button label={t('program.clear')} onPress={clear} />
            </EmptyState>
          )
        }
      />
      {browsing && (
        <FilterSheet
          filter={browsing}
          options={options[browsing]}
          chosen={filters[browsing]}
          doneLabel={t('program.show', { count: sessions.length })}
          onToggle={toggle}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
