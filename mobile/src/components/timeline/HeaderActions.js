import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Pill } from '../common/Pill.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

/** A hint of useTimelineHint that has no line to itself. */
export function HintButton({ hint: { icon, word, title, onPress } }) {
  if (useIsNarrow() || !word) return <IconButton icon={icon} label={title} onPress={onPress} />;
  return <Pill icon={icon} label={word} aria-label={title} onPress={onPress} />;
}

export function DimSwitch({ isOn, onChange }) {
  const { t } = useLocale();
  return (
    <Touchable
      role="switch"
      label={t('program.dim')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-11 w-11 items-center justify-center"
    >
      <View className={`h-8 w-8 items-center justify-center rounded-full ${isOn ? 'bg-brand' : 'bg-brand-tint'}`}>
        <Icon name={isOn ? 'star' : 'star-outline'} size={18} tone={isOn ? 'on-brand' : 'brand'} />
      </View>
    </Touchable>
  );
}
