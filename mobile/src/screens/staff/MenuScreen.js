import { editionOf, isSample } from '@congress/core/program/edition.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SignOutButton } from '../../components/account/SignOutButton.js';
import { Card } from '../../components/common/Card.js';
import { ConfirmDialog } from '../../components/common/ConfirmDialog.js';
import { Message } from '../../components/common/Message.js';
import { Text } from '../../components/common/Text.js';
import { View } from '../../components/common/views.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { MenuCards } from '../../components/staff/MenuCards.js';
import { useDeskData } from '../../components/staff/useDeskCall.js';
import { useEventTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { selectAccount } from '../../store/account/slice.js';
import { loadPreview } from '../../store/staff/publishing.js';

const ICONS = {
  upload: 'cloud-upload-outline',
  draft: 'paper-plane-outline',
  edit: 'construct-outline',
  notices: 'megaphone-outline',
  password: 'key-outline',
  sheet: 'qr-code-outline',
  history: 'time-outline',
  accounts: 'people-outline',
};

export function MenuScreen({ navigation }) {
  const { t, text } = useLocale();
  const program = useProgram();
  const eventTime = useEventTime();
  const { email } = useSelector(selectAccount);
  const { data: preview } = useDeskData(loadPreview);
  const [explainsEdits, setExplainsEdits] = useState(false);
  const elsewhere = { edit: () => setExplainsEdits(true), notices: () => navigation.push('OwnNotices') };
  const cards = Object.entries(ICONS).map(([page, icon]) => ({
    icon,
    title: t(`staff.menu.${page}.title`),
    detail: t(`staff.menu.${page}.detail`),
    badge: page === 'draft' && preview?.hasDraft && t('staff.draft.waiting'),
    onPress: elsewhere[page] ?? (() => navigation.push('StaffPage', { page })),
  }));

  return (
    <DeskPage title={t('account.desk')}>
      <Card className="gap-1">
        <Text heading size="lg" weight="bold">
          {text(program.congress, 'name')}
        </Text>
        <Text size="sm" tone="soft">
          {t('staff.menu.published', { version: program.version, time: eventTime(program.publishedAt) })}
        </Text>
      </Card>
      {isSample(editionOf(program)) && <Message>{t('staff.menu.sample')}</Message>}
      <MenuCards cards={cards} />
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text size="sm" tone="soft" className="min-w-0 shrink grow basis-40 px-1">
          {email}
        </Text>
        <SignOutButton />
      </View>
      {explainsEdits && (
        <ConfirmDialog
          title={t('staff.menu.edit.title')}
          message={t('staff.menu.edit.how')}
          actions={[
            { label: t('staff.menu.edit.go'), onPress: () => navigation.popTo('Tabs', { screen: 'Timeline' }) },
          ]}
          onClose={() => setExplainsEdits(false)}
        />
      )}
    </DeskPage>
  );
}
