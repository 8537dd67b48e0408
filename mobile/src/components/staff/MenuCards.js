import { Badge } from '../common/Badge.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

/** `cards` are `{icon, title, detail, badge, onPress}`: two to a row on a phone, and four on a laptop. */
export function MenuCards({ cards }) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {cards.map(({ icon, title, detail, badge, onPress }) => (
        <Card key={title} label={title} className="grow basis-40 items-center gap-1" onPress={onPress}>
          <View className="mb-1 rounded-full bg-brand-tint p-3">
            <Icon name={icon} size={28} />
          </View>
          <Text weight="bold" className="max-w-full text-center web:[word-break:auto-phrase]">
            {title}
          </Text>
          <Text size="sm" tone="muted" className="max-w-full text-center web:[word-break:auto-phrase]">
            {detail}
          </Text>
          {badge ? (
            <View className="max-w-full">
              <Badge tone="warning" label={badge} />
            </View>
          ) : null}
        </Card>
      ))}
    </View>
  );
}
