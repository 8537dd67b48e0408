import { currentDay } from '@congress/core/timeline/today.js';
import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useVisit } from '../../hooks/useVisit.js';
import { selectDay } from '../../store/folder/day.js';
import { unstar } from '../../store/folder/favorites.js';
import { selectTagRecords } from '../../store/folder/selectors.js';
import { changeSetting, selectSetting } from '../../store/settings.js';
import { FolderCalendarActions } from '../calendar/FolderCalendarActions.js';
import { EmptyState } from '../common/EmptyState.js';
import { Pill } from '../common/Pill.js';
import { ScrollPage } from '../common/ScrollPage.js';
import { View } from '../common/views.js';
import { DayList } from '../day/DayList.js';
import { NowButton } from '../now/NowButton.js';
import { TaggedList } from './TaggedList.js';

const DOUBLE_TAP_MS = 700;

const LISTS = { byTag: TaggedList, byTime: DayList };

/** The next row slides under the finger, so the second half of a double tap would remove that one too. */
function useRemoval() {
  const dispatch = useDispatch();
  const last = useRef(-Infinity);
  return ({ targetType, targetId }) => {
    if (performance.now() - last.current < DOUBLE_TAP_MS) return;
    last.current = performance.now();
    dispatch(unstar(targetType, targetId, { withUndo: true }));
  };
}

/** Until she chooses, someone who has never made a tag sees her day while the congress is on. */
function selectGrouping(state, isCongressDay) {
  const usesTags = Object.keys(selectTagRecords(state)).length > 0;
  return selectSetting(state, 'folderGrouping') ?? (isCongressDay && !usesTags ? 'byTime' : 'byTag');
}

function GroupingBar({ grouping, onNow }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <View className="w-full max-w-reading flex-row flex-wrap justify-between gap-x-2 self-center px-3 pt-1 roomy:px-4">
      <View role="radiogroup" aria-label={t('folder.grouping')} className="max-w-full flex-row flex-wrap gap-x-2">
        {Object.keys(LISTS).map((name) => (
          <Pill
            key={name}
            role="radio"
            label={t(`folder.${name}`)}
            selected={name === grouping}
            onPress={() => dispatch(changeSetting('folderGrouping', name))}
          />
        ))}
      </View>
      {onNow && <NowButton onPress={onNow} />}
    </View>
  );
}

export function FavoriteList() {
  const { t } = useLocale();
  const items = useSelector(selectDay);
  const isCongressDay = Boolean(currentDay(useProgram(), useNow()));
  const grouping = useSelector((state) => selectGrouping(state, isCongressDay));
  const [visit, goToNow] = useVisit();
  const remove = useRemoval();
  const cramped = useIsCramped();

  if (items.length === 0) {
    return (
      <ScrollPage>
        <EmptyState icon="star-outline" title={t('folder.empty.title')} hint={t('folder.empty.hint')} />
        <FolderCalendarActions />
      </ScrollPage>
    );
  }

  const Favorites = LISTS[grouping];
  const followsNow = grouping === 'byTime' && isCongressDay;
  const bar = <GroupingBar grouping={grouping} onNow={followsNow ? goToNow : undefined} />;
  const actions = (
    <View className="px-3 pt-1 roomy:px-4">
      <FolderCalendarActions />
    </View>
  );
  // Where they would fill the first screen, the bar scrolls away and the buttons come last.
  return (
    <>
      {!cramped && bar}
      <Favorites
        key={followsNow ? visit : undefined}
        items={items}
        onRemove={remove}
        ListHeaderComponent={cramped ? bar : actions}
        ListFooterComponent={cramped ? actions : null}
      />
    </>
  );
}
