import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { RichText } from '../common/RichText.js';
import { Text } from '../common/Text.js';

const ROUTES = { session: 'Session', talk: 'Talk' };

/** A time or a room, with the earlier one under it if it `changed`. */
function Fact({ icon, now, was, changed }) {
  const { t } = useLocale();
  if (!now && !changed) return null;
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={17} tone={changed ? 'brand' : 'muted'} />
      <View className="flex-1">
        <Text size="sm" weight={changed ? 'bold' : 'regular'} tone={changed ? 'brand' : 'soft'}>
          {now || t('updates.noRoom')}
        </Text>
        {changed && (
          <Text size="sm" tone="muted">
            {t('updates.was', { value: was || t('updates.noRoom') })}
          </Text>
        )}
      </View>
    </View>
  );
}

/** One entry of `diffPrograms`. It opens its session or talk, if the program still has it. */
export function ChangeCard({ group, entry }) {
  const { text, when, rooms } = useLocale();
  const navigation = useNavigation();
  const exists = Boolean(useProgram()[entry.type](entry.id));
  const { before = entry } = entry;
  const isGone = group === 'removed' || group === 'withdrawn';
  return (
    <Card className="gap-1" onPress={exists ? () => navigation.push(ROUTES[entry.type], { id: entry.id }) : undefined}>
      {entry.number !== '' && (
        <Text size="xs" weight="bold" tone="muted">
          {entry.number}
        </Text>
      )}
      <RichText
        source={text(entry, 'title')}
        weight="semibold"
        tone={isGone ? 'muted' : 'ink'}
        className={isGone ? 'line-through' : undefined}
      />
      <Fact
        icon="time-outline"
        now={when(entry.start, entry.end)}
        was={when(before.start, before.end)}
        changed={entry.newTime}
      />
      <Fact icon="location-outline" now={rooms(entry.rooms)} was={rooms(before.rooms)} changed={entry.newRoom} />
    </Card>
  );
}
