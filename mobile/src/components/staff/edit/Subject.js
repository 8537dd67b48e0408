import { useLocale } from '../../../hooks/useLocale.js';
import { RichText } from '../../common/RichText.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';

/** The session or talk that is being edited, as it is published now. */
export function Subject({ target: { record, start, end, rooms: places } }) {
  const { text, when, rooms } = useLocale();
  return (
    <View>
      <RichText weight="semibold" source={[record.number, text(record, 'title')].join(' ').trim()} />
      <Text size="sm" tone="soft">
        {[when(start, end), rooms(places)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
