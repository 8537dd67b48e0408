import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { timeText } from '../program/targetTexts.js';
import { RoomLink } from './RoomLink.js';

export function WhenAndWhere({ target }) {
  const locale = useLocale();
  const time = timeText(useProgram(), target, locale);
  return (
    <View className="flex-row flex-wrap items-center gap-x-4">
      <View className="min-h-7 max-w-full flex-row items-center gap-1.5">
        <Icon name="time-outline" size={18} />
        <Text size="sm" weight="semibold" className="shrink">
          {`${locale.day(target.start)} ${time}`}
        </Text>
      </View>
      {target.rooms.map((room) => (
        <RoomLink key={room.id} room={room} />
      ))}
    </View>
  );
}
