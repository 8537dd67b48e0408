import { useDispatch, useSelector } from 'react-redux';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { changeTextSize, selectTextSize, TEXT_SCALES } from '../../store/abstracts/textSize.js';
import { Slider } from '../common/Slider.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';

const SIZES = Object.keys(TEXT_SCALES);
// Each label stands under its stop.
const ALIGNMENTS = ['flex-1 items-start', 'flex-[2] items-center', 'flex-[2] items-center', 'flex-1 items-end'];

export function TextSizeSlider() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const size = useSelector(selectTextSize);
  const labelsFit = !useIsNarrow();

  function moveTo(stop) {
    if (SIZES[stop - 1] !== size) dispatch(changeTextSize(SIZES[stop - 1]));
  }

  return (
    <View>
      <Slider
        label={t('abstracts.textSize')}
        stops={SIZES.length}
        value={SIZES.indexOf(size) + 1}
        valueText={t(`abstracts.sizes.${size}`)}
        onChange={moveTo}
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
