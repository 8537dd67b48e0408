import { DEFAULT_ZOOM } from '@congress/core/timeline/scale.js';
import { currentDay } from '@congress/core/timeline/today.js';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { HintBar } from '../../components/common/HintBar.js';
import { IconButton } from '../../components/common/IconButton.js';
import { latePart } from '../../components/common/latePart.js';
import { Screen } from '../../components/common/Screen.js';
import { View } from '../../components/common/views.js';
import { NowBanner } from '../../components/now/NowBanner.js';
import { DayGrid } from '../../components/timeline/DayGrid.js';
import { DimSwitch, HintButton } from '../../components/timeline/HeaderActions.js';
import { TimelineToolbar } from '../../components/timeline/TimelineToolbar.js';
import { useTimelineHint } from '../../components/timeline/useTimelineHint.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useVisit } from '../../hooks/useVisit.js';
import { selectHasStars } from '../../store/folder/sessionStars.js';
import { selectFirstCopyStatus } from '../../store/offlineCopy/slice.js';
import { changeSetting, selectSetting } from '../../store/settings.js';

const CategoryLegend = latePart('CategoryLegend');
const NowLine = latePart('NowLine');

/** About what the header, the toolbar and the tab bar take. */
const BARS = 150;

const DIMS = 'timelineDims';

/** The grid's area, guessed from the window so that the first frame need not wait for a measurement. */
function useGridSize() {
  const { width, height } = useWindowDimensions();
  const [measured, setMeasured] = useState({ width, height: height - BARS });
  // A covered screen measures nothing on the web.
  const onLayout = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setMeasured({ width: layout.width, height: layout.height });
  return [measured, onLayout];
}

export function TimelineScreen({ navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const program = useProgram();
  const now = useNow();
  const today = currentDay(program, now);
  const [visit, goToNow] = useVisit();
  // A choice of day lasts for one visit, and never into the next morning.
  const [choice, setChoice] = useState(null);
  const chosen =
    choice?.madeOn === today && choice.visit === visit && program.days.includes(choice.day) ? choice.day : null;
  const day = chosen ?? today ?? program.days[0];
  const [zoom, setZoom] = useState(DEFAULT_ZOOM);
  const [showsLegend, setShowsLegend] = useState(false);
  const [size, onLayout] = useGridSize();
  const hasStars = useSelector(selectHasStars);
  const dims = useSelector((state) => Boolean(selectSetting(state, DIMS))) && hasStars;
  const copyStatus = useSelector(selectFirstCopyStatus);
  const hint = useTimelineHint();
  // There is one line of banner, which on a congress day says what is on.
  const hintHasLine = !useIsNarrow() && !today;

  const [places] = useState(() => new Map());
  const place = places.get(day);
  const remember = useCallback(
    (left) => places.set(day, { ...left, visit, leftOn: today }),
    [places, day, visit, today],
  );
  const openSession = useCallback((id) => navigation.push('Session', { id }), [navigation]);
  const openCategory = (id) => {
    setShowsLegend(false);
    navigation.push('Category', { id });
  };

  return (
    <Screen
      back={false}
      compact
      subtitle={copyStatus && t(`shell.firstCopy.${copyStatus}`)}
      actions={
        <>
          {hint && !hintHasLine && <HintButton hint={hint} />}
          {hasStars && <DimSwitch isOn={dims} onChange={(isOn) => dispatch(changeSetting(DIMS, isOn))} />}
        </>
      }
    >
      {hint && hintHasLine ? <HintBar {...hint} /> : <NowBanner />}
      <TimelineToolbar
        days={program.days}
        day={day}
        visit={visit}
        onDay={(next) => setChoice({ day: next, madeOn: today, visit })}
        onNow={today && goToNow}
        zoom={zoom}
        onZoom={setZoom}
      />
      <View className="flex-1" onLayout={onLayout}>
        <View className="absolute left-0 top-0 z-30">
          <IconButton
            icon="information-circle-outline"
            label={t('program.legend')}
            onPress={() => setShowsLegend(true)}
          />
        </View>
        <DayGrid
          key={`${day} ${visit}`}
          {...{ program, day, zoom, size, now, NowLine, dims, place }}
          opensAtNow={day === today && (place?.visit !== visit || place.leftOn !== today)}
          onMove={remember}
          onOpen={openSession}
        />
      </View>
      {showsLegend && (
        <CategoryLegend program={program} day={day} onOpen={openCategory} onClose={() => setShowsLegend(false)} />
      )}
    </Screen>
  );
}
