import { useState } from 'react';
import { useSelector } from 'react-redux';
import { FolderOffer } from '../../components/account/FolderOffer.js';
import { Message } from '../../components/common/Message.js';
import { Screen } from '../../components/common/Screen.js';
import { Segments } from '../../components/common/Segments.js';
import { View } from '../../components/common/views.js';
import { FavoriteList } from '../../components/folder/FavoriteList.js';
import { NoteList } from '../../components/folder/NoteList.js';
import { TagList } from '../../components/folder/TagList.js';
import { WhenFolderReady } from '../../components/folder/WhenFolderReady.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectSession } from '../../store/account/slice.js';

const SEGMENTS = { favorites: FavoriteList, notes: NoteList, tags: TagList };

export function FolderScreen() {
  const { t } = useLocale();
  const [segment, setSegment] = useState('favorites');
  const { account, owner } = useSelector(selectSession);
  const options = Object.keys(SEGMENTS).map((value) => ({ value, label: t(`folder.segments.${value}`) }));
  const Segment = SEGMENTS[segment];
  return (
    <Screen title={t('shell.tabs.Folder')} back={false}>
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
