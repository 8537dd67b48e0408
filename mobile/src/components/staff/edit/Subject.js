import { useLocale } from '../../../hooks/useLocale.js';
import { RichText } from '../../common/RichText.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';

/** With its code or number, since several sessions may share a title such as 心不全. */
export const fullTitle = (record, text) =>
  [record.number ?? text(record, 'code'), text(record, 'title')].join(' ').trim();

/** The session or talk that is being edited, as it is published now. */
export function Subject({ target: { record, start, end, rooms: places } }) {
  const { text, when, rooms } = useLocale();
  return (
    <View>
      <RichText weight="semibold" source={fullTitle(record, text)} />
      <Text size="sm" tone="soft">
        {[when(start, end), rooms(places)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
