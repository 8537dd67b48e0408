import { sessionsDuring } from '@congress/core/schedule/dayRows.js';
import { congressTime } from '@congress/core/time/clock.js';
import { useMemo } from 'react';
import { Screen } from '../../components/common/Screen.js';
import { SessionList } from '../../components/program/SessionList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

/** What is on between the instants `from` and `to`. */
export function GapScreen({ route: { params } }) {
  const { t, when } = useLocale();
  const program = useProgram();
  const [from, to] = [params?.from, params?.to].map((instant) => new Date(Number(instant)).getTime());
  const sessions = useMemo(() => sessionsDuring(program, { from, to }), [program, from, to]);
  if (sessions.length === 0) return <NotFoundScreen />;
  return (
    <Screen title={t('day.gapTitle')} subtitle={when(congressTime(program, from), congressTime(program, to))}>
      <SessionList sessions={sessions} fromNow />
    </Screen>
  );
}
