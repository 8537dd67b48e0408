import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { Pill } from '../common/Pill.js';
import { Reveal } from '../common/Reveal.js';
import { Text } from '../common/Text.js';
import { ScrollView, View } from '../common/views.js';

/** The ways to what is in a room: its exhibitors, and its sessions unless it has only exhibitors. */
function useRoomActions(room) {
  const { t, text } = useLocale();
  const navigation = useNavigation();
  const { exhibitors, sessions } = useProgram();
  if (!room) return [];
  const names = { room: text(room, 'name') };
  const hasExhibitors = exhibitors.some(({ roomId }) => roomId === room.id);
  return [
    hasExhibitors && {
      icon: 'storefront-outline',
      label: t('exhibitors.inRoom', names),
      onPress: () => navigation.push('Exhibitors', { roomId: room.id }),
    },
    (!hasExhibitors || sessions.some(({ roomIds }) => roomIds.includes(room.id))) && {
      icon: 'list',
      label: t('guide.roomSessions', names),
      onPress: () => navigation.push('Room', { id: room.id }),
    },
  ].filter(Boolean);
}

/** A floor's rooms under its map. Where height is short they take one line, and leave the rest to the map. */
export function RoomPicker({ rooms, selected, onSelect }) {
  const { t, text } = useLocale();
  const cramped = useIsCramped();
  const actions = useRoomActions(selected);
  const scroller = useRef(null);
  const pills = (
    <ScrollView ref={scroller} horizontal={cramped}>
      <View
        role="radiogroup"
        aria-label={t('guide.rooms')}
        className={`flex-row gap-x-2 ${cramped ? 'px-3' : 'flex-wrap justify-center'}`}
      >
        {rooms.map((room) => (
          <Reveal key={room.id} scroller={scroller} when={room === selected}>
            <Pill role="radio" label={text(room, 'name')} selected={room === selected} onPress={() => onSelect(room)} />
          </Reveal>
        ))}
      </View>
    </ScrollView>
  );

  if (cramped) {
    return (
      <View className="flex-row items-center border-t border-line bg-surface">
        {pills}
        {actions.map((action) => (
          <IconButton key={action.icon} {...action} />
        ))}
      </View>
    );
  }
  return (
    <View className="border-t border-line bg-surface" style={{ maxHeight: '45%' }}>
      <View className="w-full max-w-reading shrink gap-2 self-center px-4 py-3">
        {pills}
        <View className="min-h-11 justify-center gap-2">
          {actions.map((action) => (
            <Button key={action.icon} {...action} />
          ))}
          {!selected && (
            <Text size="sm" tone="soft" className="text-center">
              {t('guide.chooseRoom')}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
