import { rowAtTime, withTimeHeadings } from '@congress/core/program/filters.js';
import { plainText } from '@congress/core/text/markup.js';
import { clockOf, formatSpan } from '@congress/core/time/clock.js';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useMemo, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useStarred } from '../../hooks/useStarred.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { List } from '../common/List.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { CategoryLabel } from './CategoryLabel.js';

const TimeHeading = memo(function TimeHeading({ start }) {
  const { day } = useLocale();
  return (
    <Text heading size="sm" weight="bold" tone="brand" className="bg-page px-4 pb-1 pt-2">
      {`${day(start)}  ${clockOf(start)}`}
    </Text>
  );
});

const SessionCard = memo(function SessionCard({ session, program, onOpen }) {
  const { t, text, rooms } = useLocale();
  const starred = useStarred('session', session.id);
  const title = text(session, 'title');
  const facts = [formatSpan(session.start, session.end), rooms(session.roomIds.map(program.room))].filter(Boolean);
  return (
    <Card
      testID={`session-${session.id}`}
      label={[plainText(title), ...facts, starred && t('common.starred')].filter(Boolean).join(', ')}
      onPress={() => onOpen(session.id)}
      className="mx-3 my-1 gap-1"
    >
      <CategoryLabel category={program.category(session.categoryId)} />
      <RichText source={title} weight="semibold" />
      <Text size="sm" tone="soft">
        {facts.join('  ·  ')}
      </Text>
      {starred && (
        <View className="absolute right-3 top-3">
          <Icon name="star" size={18} tone="star" />
        </View>
      )}
    </Card>
  );
});

const keyOf = (row) => row.key;
const typeOf = (row) => (row.session ? 'session' : 'heading');

/** Sorted sessions under sticky time headings. With `fromNow` it opens at the current time. Other props go to the List. */
export function SessionList({ sessions, fromNow = false, ...props }) {
  const program = useProgram();
  const navigation = useNavigation();
  const { rows, headingIndices } = useMemo(() => withTimeHeadings(sessions), [sessions]);
  const [opensAt] = useState(() => (fromNow && rowAtTime(rows, Date.now())) || undefined);
  const open = useCallback((id) => navigation.push('Session', { id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) =>
      item.session ? (
        <SessionCard session={item.session} program={program} onOpen={open} />
      ) : (
        <TimeHeading start={item.heading} />
      ),
    [program, open],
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
