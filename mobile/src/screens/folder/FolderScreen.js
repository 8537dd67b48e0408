import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FolderOffer } from '../../components/account/FolderOffer.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Message } from '../../components/common/Message.js';
import { Pill } from '../../components/common/Pill.js';
import { Screen } from '../../components/common/Screen.js';
import { Segments } from '../../components/common/Segments.js';
import { View } from '../../components/common/views.js';
import { ReminderButton } from '../../components/day/ReminderButton.js';
import { FavoriteList } from '../../components/folder/FavoriteList.js';
import { NoteList } from '../../components/folder/NoteList.js';
import { TagList } from '../../components/folder/TagList.js';
import { WhenFolderReady } from '../../components/folder/WhenFolderReady.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectSession } from '../../store/account/slice.js';
import { dayRequested } from '../../store/folder/day.js';
import { listen } from '../../store/listen.js';

const SEGMENTS = { favorites: FavoriteList, notes: NoteList, tags: TagList };

export function FolderScreen({ navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [segment, setSegment] = useState('favorites');
  useEffect(() => dispatch(listen([dayRequested], () => setSegment('favorites'))), [dispatch]);
  const { account, owner } = useSelector(selectSession);
  const options = Object.keys(SEGMENTS).map((value) => ({ value, label: t(`folder.segments.${value}`) }));
  const Segment = SEGMENTS[segment];
  const ReportButton = useIsNarrow() ? IconButton : Pill;
  const actions = (
    <>
      <ReportButton label={t('report.open')} icon="document-text-outline" onPress={() => navigation.push('Report')} />
      <ReminderButton />
    </>
  );
  return (
    <Screen title={t('shell.tabs.Folder')} back={false} actions={actions}>
      <View className="w-full max-w-reading gap-2 self-center px-3 pt-3 roomy:px-4">
        <Segments label={t('folder.show')} options={options} value={segment} onChange={setSegment} />
        {owner && !account && <Message tone="warning">{t('folder.expired', { email: owner })}</Message>}
        <FolderOffer />
      </View>
      <WhenFolderReady>
        <Segment />
      </WhenFolderReady>
    </Screen>
  );
}
