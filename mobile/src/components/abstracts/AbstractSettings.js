import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { openUnlockSheet } from '../../store/abstracts/sheet.js';
import { selectAbstracts, selectIsUnlocked } from '../../store/abstracts/slice.js';
import { lockAgain } from '../../store/abstracts/unlock.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { AbstractBody } from './AbstractBody.js';
import { DownloadStatus } from './DownloadStatus.js';
import { TextSizeSlider } from './TextSizeSlider.js';

function Locked() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <>
      <Text tone="soft">{t('abstracts.lockedNote')}</Text>
      <Button icon="lock-open-outline" label={t('abstracts.unlockTitle')} onPress={() => dispatch(openUnlockSheet())} />
    </>
  );
}

function Unlocked() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const abstracts = useSelector(selectAbstracts);
  const [asking, setAsking] = useState(false);
  const lock = () => dispatch(lockAgain());
  return (
    <>
      <DownloadStatus>
        {abstracts && <Text tone="soft">{t('abstracts.stored', { count: abstracts.byTalk.size })}</Text>}
      </DownloadStatus>
      <Button
        kind="secondary"
        icon="lock-closed-outline"
        label={t('abstracts.lockAgain')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t('abstracts.confirmLock.title')}
          message={t('abstracts.confirmLock.message')}
          actions={[{ label: t('abstracts.confirmLock.action'), kind: 'danger', onPress: lock }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function AbstractSettings() {
  const { t, language } = useLocale();
  const unlocked = useSelector(selectIsUnlocked);
  return (
    <>
      <Section title={t('abstracts.textSize')}>
        <Card className="gap-1">
          <TextSizeSlider />
          <View className="rounded bg-sunken p-3">
            <AbstractBody source={t('abstracts.preview')} language={language} />
          </View>
        </Card>
      </Section>
      <Section title={t('abstracts.settingsTitle')}>
        <Card className="gap-3">{unlocked ? <Unlocked /> : <Locked />}</Card>
      </Section>
    </>
  );
}
