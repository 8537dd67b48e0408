import { rowAtTime, withTimeHeadings } from '@congress/core/program/filters.js';
import { resolveTarget } from '@congress/core/program/lookups.js';
import { clockOf } from '@congress/core/time/clock.js';
import { memo, useCallback, useMemo, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { List } from '../common/List.js';
import { Text } from '../common/Text.js';
import { TargetRow } from './TargetRow.js';

const TimeHeading = memo(function TimeHeading({ start }) {
  const { day } = useLocale();
  return (
    <Text heading size="sm" weight="bold" tone="brand" className="bg-page px-4 pb-1 pt-2">
      {`${day(start)}  ${clockOf(start)}`}
    </Text>
  );
});

const SessionCard = memo(function SessionCard({ id, program }) {
  return <TargetRow target={resolveTarget(program, 'session', id)} withDay={false} className="mx-3 my-1" />;
});

// A session at a new time is a new row, or a list that keeps it in view would follow it there.
const keyOf = (row) => `${row.key} ${row.session?.start}`;
const typeOf = (row) => (row.session ? 'session' : 'heading');

/** Sorted sessions under sticky time headings. With `fromNow` it opens at the current time. Other props go to the List. */
export function SessionList({ sessions, fromNow = false, ...props }) {
  const program = useProgram();
  const { rows, headingIndices } = useMemo(() => withTimeHeadings(sessions), [sessions]);
  const [opensAt] = useState(() => (fromNow && rowAtTime(rows, Date.now())) || undefined);
  const renderItem = useCallback(
    ({ item }) =>
      item.session ? <SessionCard id={item.session.id} program={program} /> : <TimeHeading start={item.heading} />,
    [program],
  );
  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={headingIndices}
      initialScrollIndex={opensAt}
      renderItem={renderItem}
      {...props}
    />
  );
}
