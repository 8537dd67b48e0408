import { memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useLocale } from '../../hooks/useLocale.js';
import { readingWidth, spacing } from '../../styles/spacing.js';
import { Pill } from '../common/Pill.js';
import { Sheet } from '../common/Sheet.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { groupLabels } from './groupLabels.js';

const TOUCH_TARGET = spacing[11];
/** Of "A–Z", at the standard font size. */
const WIDEST_LABEL = 32;
/** How much of the window's height the bar may take from the names. */
const MAX_SHARE = 1 / 6;

function Keys({ groups, style, onJump }) {
  const { t } = useLocale();
  return (
    <View className="w-full max-w-reading flex-row flex-wrap self-center">
      {groups.map((group) => {
        const { short, full } = groupLabels(group, t);
        return (
          <Touchable
            key={group}
            label={t('people.jumpTo', { group: full })}
            onPress={() => onJump(group)}
            className="items-center justify-center"
            style={style}
          >
            <Text weight="bold" tone="brand">
              {short}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function KeysInSheet({ groups, size, onJump }) {
  const { t } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const jump = (group) => {
    setOpen(false);
    onJump(group);
  };
  return (
    <View className="items-center">
      <Pill icon="chevron-down" label={t('people.jumpBar')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('people.jumpBar')} onClose={() => setOpen(false)}>
          <Keys groups={groups} style={{ width: '20%', minWidth: size, height: size }} onJump={jump} />
        </Sheet>
      )}
    </View>
  );
}

/** Even rows rather than a strip down the edge, so that each of up to 27 keys is in view and fits a thumb. */
export const JumpBar = memo(function JumpBar({ groups, onJump }) {
  const { t } = useLocale();
  const { width, height } = useWindowDimensions();
  const size = Math.max(TOUCH_TARGET, WIDEST_LABEL * useFontScale());
  const rows = Math.ceil(groups.length / Math.floor(Math.min(width, readingWidth) / size));
  const columns = Math.ceil(groups.length / rows);
  // Rounded down, or the last key of a row may drop to the next.
  const keyWidth = `${Math.floor(1000 / columns) / 10}%`;
  return (
    <View role="navigation" aria-label={t('people.jumpBar')} className="border-b border-line bg-surface">
      {rows * size <= height * MAX_SHARE ? (
        <Keys groups={groups} style={{ width: keyWidth, height: size }} onJump={onJump} />
      ) : (
        <KeysInSheet groups={groups} size={size} onJump={onJump} />
      )}
    </View>
  );
});
