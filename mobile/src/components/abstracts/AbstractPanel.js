import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAbstracts, selectIsUnlocked } from '../../store/abstracts/slice.js';
import { Card } from '../common/Card.js';
import { Section } from '../common/Section.js';
import { Skeleton } from '../common/Skeleton.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { AbstractReader } from './AbstractReader.js';
import { DownloadStatus } from './DownloadStatus.js';
import { LockPanel } from './LockPanel.js';

function Content({ talk, query }) {
  const { t } = useLocale();
  const unlocked = useSelector(selectIsUnlocked);
  const abstracts = useSelector(selectAbstracts);
  // The program decides: older abstracts can still hold that of a talk withdrawn since.
  if (!talk.hasAbstract) return <Text tone="soft">{t('abstracts.none')}</Text>;
  if (!unlocked) return <LockPanel />;

  const abstract = abstracts?.byTalk.get(talk.id);
  if (!abstract?.bodyJa && !abstract?.bodyEn) {
    // About as tall as the lock panel, so that the page behind the sheet keeps its place.
    return (
      <View className="min-h-64 justify-center">
        <DownloadStatus>{abstracts ? <Text tone="soft">{t('abstracts.notHere')}</Text> : <Skeleton />}</DownloadStatus>
      </View>
    );
  }
  return (
    <>
      <AbstractReader key={talk.id} abstract={abstract} query={query} />
      <DownloadStatus quiet />
    </>
  );
}

export function AbstractPanel({ talk, query }) {
  const { t } = useLocale();
  return (
    <Section title={t('abstracts.title')}>
      <Card className="gap-4">
        <Content talk={talk} query={query} />
      </Card>
    </Section>
  );
}
