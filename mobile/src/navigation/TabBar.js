import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '../components/common/Icon.js';
import { latePart } from '../components/common/latePart.js';
import { Touchable } from '../components/common/Touchable.js';
import { BareText, View } from '../components/common/views.js';
import { useColors } from '../hooks/useColors.js';
import { useLocale } from '../hooks/useLocale.js';
import { useInsets } from '../platform/safeArea.js';
import { fontFor } from '../styles/fonts.js';
import { narrowWidth } from '../styles/spacing.js';
import { textSizes } from '../styles/type.js';
import { TABS } from './routes.js';

const UnreadBadge = latePart('UnreadBadge');

/** Shown under every screen, so that the timeline is one tap away from the deepest abstract. */
export const TabBar = memo(function TabBar({ current, onSelect }) {
  const { t } = useLocale();
  const colors = useColors();
  const insets = useInsets();
  // As in the systems' own tab bars, labels keep their size: five cannot grow side by side.
  const fontSize = textSizes.xs.size - (useWindowDimensions().width < narrowWidth ? 1 : 0);
  return (
    <View
      role="navigation"
      aria-label={t('shell.tabs.label')}
      className="bg-bar web:print:hidden"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-reading flex-row self-center">
        {Object.entries(TABS).map(([name, { icon }]) => {
          const label = t(`shell.tabs.${name}`);
          const chosen = name === current;
          const color = colors[chosen ? 'bar-active' : 'bar-idle'];
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={chosen}
              onPress={() => onSelect(name)}
              className="h-14 flex-1 items-center justify-center gap-0.5"
            >
              <View>
                <Icon name={chosen ? icon : `${icon}-outline`} size={24} color={color} />
                {name === 'More' && <UnreadBadge />}
              </View>
              <BareText
                allowFontScaling={false}
                numberOfLines={1}
                style={{ ...fontFor(label), color, fontSize, fontWeight: '600' }}
              >
                {label}
              </BareText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
});
