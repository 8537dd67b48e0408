import { memo } from 'react';
import { ScrollView } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { groupLabels } from './groupLabels.js';

/** A row rather than a strip down the edge, so that each of up to 27 targets is large enough for a thumb. */
export const JumpBar = memo(function JumpBar({ groups, onJump }) {
  const { t } = useLocale();
  return (
    <ScrollView
      horizontal
      role="navigation"
      aria-label={t('people.jumpBar')}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0 border-b border-line bg-surface"
      contentContainerClassName="grow justify-center px-2"
    >
      {groups.map((group) => {
        const { short, full } = groupLabels(group, t);
        return (
          <Touchable
            key={group}
            label={t('people.jumpTo', { group: full })}
            onPress={() => onJump(group)}
            className="min-h-11 min-w-11 items-center justify-center rounded-full px-2"
          >
            <Text weight="bold" tone="brand">
              {short}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});
