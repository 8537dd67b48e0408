import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { View } from '../common/views.js';

const STEP = 100;

/** A card of rows, `children(item)` each. It shows the `first` few, so that what follows it stays within reach. */
export function LongList({ items, first = 10, children }) {
  const { t } = useLocale();
  const [count, setCount] = useState(first);
  return (
    <Card flush>
      {items.slice(0, count).map((item, index) => (
        <View key={index} className={`gap-1 p-3 roomy:px-4 ${index > 0 ? 'border-t border-line' : ''}`}>
          {children(item)}
        </View>
      ))}
      {items.length > count && (
        <View className="border-t border-line">
          <Button
            kind="plain"
            icon="chevron-down"
            label={t('staff.showMore', { number: items.length - count })}
            onPress={() => setCount(count + STEP)}
          />
        </View>
      )}
    </Card>
  );
}
