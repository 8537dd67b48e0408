import Slider from '@react-native-community/slider';
import { Platform, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useColors } from '../../hooks/useColors.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { changeTextSize, selectTextSize, TEXT_SCALES } from '../../store/abstracts/textSize.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';

const SIZES = Object.keys(TEXT_SCALES);
const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -SIZES.length, End: SIZES.length };
// Each label stands under its stop.
const ALIGNMENTS = ['flex-1 items-start', 'flex-[2] items-center', 'flex-[2] items-center', 'flex-1 items-end'];

export function TextSizeSlider() {
  const { t } = useLocale();
  const colors = useColors();
  const dispatch = useDispatch();
  const size = useSelector(selectTextSize);
  const labelsFit = !useIsNarrow();
  // From 1, since the slider takes a value of 0 for none.
  const position = SIZES.indexOf(size) + 1;

  function moveTo(next) {
    const chosen = SIZES[Math.min(SIZES.length, Math.max(1, Math.round(next))) - 1];
    if (chosen !== size) dispatch(changeTextSize(chosen));
  }

  // On the web the slider has no keyboard handling of its own.
  const keyboard = Platform.OS === 'web' && {
    tabIndex: 0,
    onKeyDown(event) {
      if (!(event.key in KEY_STEPS)) return;
      event.preventDefault();
      moveTo(position + KEY_STEPS[event.key]);
    },
    'aria-valuemin': 1,
    'aria-valuemax': SIZES.length,
    'aria-valuenow': position,
    'aria-valuetext': t(`abstracts.sizes.${size}`),
  };

  return (
    <View>
      <Slider
        accessibilityLabel={t('abstracts.textSize')}
        accessibilityValue={Platform.OS === 'web' ? undefined : { text: t(`abstracts.sizes.${size}`) }}
        minimumValue={1}
        maximumValue={SIZES.length}
        step={1}
        tapToSeek
        value={position}
        onValueChange={moveTo}
        minimumTrackTintColor={colors.brand}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.brand}
        style={{ height: 44 }}
        {...keyboard}
      />
      {labelsFit ? (
        <View className="flex-row">
          {SIZES.map((name, index) => (
            <Touchable
              key={name}
              onPress={() => moveTo(index + 1)}
              className={`min-h-11 min-w-11 ${ALIGNMENTS[index]}`}
            >
              <Text size="sm" weight={name === size ? 'bold' : 'regular'} tone={name === size ? 'brand' : 'soft'}>
                {t(`abstracts.sizes.${name}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      ) : (
        <Text size="sm" weight="bold" tone="brand" className="pb-2 text-center">
          {t(`abstracts.sizes.${size}`)}
        </Text>
      )}
    </View>
  );
}
