import { whatsOn } from '@congress/core/now/whatsOn.js';
import { resolveTarget } from '@congress/core/program/lookups.js';
import { clockOf } from '@congress/core/time/clock.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { List } from '../../components/common/List.js';
import { Screen } from '../../components/common/Screen.js';
import { Text } from '../../components/common/Text.js';
import { View } from '../../components/common/views.js';
import { lengthUntil } from '../../components/now/lengthUntil.js';
import { RunningSession } from '../../components/now/RunningSession.js';
import { TargetRow } from '../../components/program/TargetRow.js';
import { useZoneTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';

const ICONS = { before: 'calendar-outline', break: 'cafe-outline', night: 'moon-outline', over: 'flag-outline' };
// Further off than this, a countdown says less than the day and time do.
const COUNTDOWN_MS = 4 * 60 * 60_000;

const section = (kind, sessions) =>
  sessions.length === 0 ? [] : [{ kind: 'heading', of: kind }, ...sessions.map((session) => ({ kind, session }))];

export function NowScreen() {
  const { t, day } = useLocale();
  const program = useProgram();
  const now = useNow();
  const { phase, running, next } = whatsOn(program, now);
  const clock = useZoneTime()(now);
  const resumes = next[0] && { day: day(next[0].start), time: clockOf(next[0].start) };

  function renderRow({ kind, of, session }) {
    if (kind === 'running') return <RunningSession session={session} now={now} />;
    if (kind === 'heading') {
      return (
        <Text heading size="sm" weight="bold" tone="brand" className="px-1 pt-1">
          {t(`now.${of}`, { count: running.length })}
        </Text>
      );
    }
    const isSoon = Date.parse(session.start) - now <= COUNTDOWN_MS;
    const countdown = isSoon && t('now.startsIn', { length: lengthUntil(session.start, now, t) });
    return <TargetRow target={resolveTarget(program, 'session', session.id)} eyebrow={countdown} />;
  }

  return (
    <Screen title={t('now.title')} subtitle={t('now.asOf', { day: day(clock), time: clockOf(clock) })}>
      <List
        data={[...section('running', running), ...section('next', next)]}
        rowHeight={160}
        keyExtractor={(row) => `${row.kind} ${row.of ?? row.session.id}`}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <View className="px-3 py-1.5 roomy:px-4">{renderRow(item)}</View>}
        ListHeaderComponent={
          phase === 'running' ? (
            <View className="h-1.5" />
          ) : (
            <EmptyState icon={ICONS[phase]} title={t('now.none')} hint={t(`now.phase.${phase}`, resumes)} />
          )
        }
      />
    </Screen>
  );
}
