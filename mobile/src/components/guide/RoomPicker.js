import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { Pill } from '../common/Pill.js';
import { Text } from '../common/Text.js';
import { ScrollView, View } from '../common/views.js';

/** A floor's rooms under its map. Where height is short they take one line, and leave the rest to the map. */
export function RoomPicker({ rooms, selected, onSelect, onOpenSessions }) {
  const { t, text } = useLocale();
  const cramped = useIsCramped();
  const sessionsLabel = selected && t('guide.roomSessions', { room: text(selected, 'name') });
  const pills = (
    <View
      role="radiogroup"
      aria-label={t('guide.rooms')}
      className={`flex-row gap-x-2 ${cramped ? 'px-3' : 'flex-wrap justify-center'}`}
    >
      {rooms.map((room) => (
        <Pill
          role="radio"
          key={room.id}
          label={text(room, 'name')}
          selected={room === selected}
          onPress={() => onSelect(room)}
        />
      ))}
    </View>
  );

  if (cramped) {
    return (
      <View className="flex-row items-center border-t border-line bg-surface">
        <ScrollView horizontal>{pills}</ScrollView>
        {selected && <IconButton icon="list" label={sessionsLabel} onPress={onOpenSessions} />}
      </View>
    );
  }
  return (
    <View className="border-t border-line bg-surface" style={{ maxHeight: '45%' }}>
      <View className="w-full max-w-reading shrink gap-2 self-center px-4 py-3">
        <ScrollView>{pills}</ScrollView>
        <View className="min-h-11 justify-center">
          {selected ? (
            <Button icon="list" label={sessionsLabel} onPress={onOpenSessions} />
          ) : (
            <Text size="sm" tone="soft" className="text-center">
              {t('guide.chooseRoom')}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
