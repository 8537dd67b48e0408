import { resolveTarget } from '@congress/core/program/lookups.js';
import { plainText } from '@congress/core/text/markup.js';
import { AbstractPanel } from '../../components/abstracts/AbstractPanel.js';
import { EditButton } from '../../components/account/EditButton.js';
import { Badge } from '../../components/common/Badge.js';
import { Card } from '../../components/common/Card.js';
import { IconButton } from '../../components/common/IconButton.js';
import { MenuRow } from '../../components/common/MenuRow.js';
import { Message } from '../../components/common/Message.js';
import { Pill } from '../../components/common/Pill.js';
import { ReadingPage } from '../../components/common/ReadingPage.js';
import { Screen } from '../../components/common/Screen.js';
import { Section } from '../../components/common/Section.js';
import { Text } from '../../components/common/Text.js';
import { View } from '../../components/common/views.js';
import { Authors } from '../../components/details/Authors.js';
import { HeadCard } from '../../components/details/HeadCard.js';
import { ShareButton } from '../../components/details/ShareButton.js';
import { WhenAndWhere } from '../../components/details/WhenAndWhere.js';
import { BoardNumber } from '../../components/program/BoardNumber.js';
import { statusText } from '../../components/program/targetTexts.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

function SessionLink({ session, navigation }) {
  const { t, text } = useLocale();
  return (
    <Card flush>
      <MenuRow
        icon="albums-outline"
        title={plainText(text(session, 'title'))}
        detail={text(session, 'code') || t('details.session')}
        onPress={() => navigation.push('Session', { id: session.id })}
      />
    </Card>
  );
}

function TalkBadges({ target }) {
  const status = statusText(target, useLocale());
  const { board, number } = target.talk;
  return (
    <>
      {board ? <BoardNumber board={board} size="3xl" /> : null}
      {number ? (
        <Text size="sm" weight="bold" tone="brand" className="max-w-full">
          {number}
        </Text>
      ) : null}
      {status ? <Badge tone="danger" label={status} /> : null}
    </>
  );
}

export function TalkScreen({ route, navigation }) {
  const { t, text } = useLocale();
  const target = resolveTarget(useProgram(), 'talk', route.params.id);
  if (!target) return <NotFoundScreen />;

  const { talk, session } = target;
  const title = text(talk, 'title');
  const place = session.talkIds.indexOf(talk.id);
  // In place, so that Back leaves the session's talks in one step.
  const step = (by, icon, label) => {
    const id = session.talkIds[place + by];
    return <IconButton icon={icon} label={label} disabled={!id} onPress={() => navigation.setParams({ id })} />;
  };
  const search = (q) => navigation.popTo('Tabs', { screen: 'Search', params: { q } });
  const actions = (
    <View className="flex-row">
      {step(-1, 'chevron-up', t('details.previous'))}
      {step(1, 'chevron-down', t('details.next'))}
      <EditButton type="talk" id={talk.id} />
      <ShareButton title={title} collection="talks" id={talk.id} />
    </View>
  );

  const head = (
    <>
      {talk.withdrawn && <Message tone="warning">{t('details.withdrawnNote')}</Message>}
      {session.cancelled && <Message tone="warning">{t('details.talkCancelledNote')}</Message>}
      <HeadCard target={target} badges={<TalkBadges target={target} />}>
        <Authors talk={talk} />
        <WhenAndWhere target={target} />
      </HeadCard>
    </>
  );

  return (
    <Screen
      title={t('details.talk')}
      subtitle={`${place + 1} / ${session.talkIds.length}`}
      pageTitle={plainText(title)}
      actions={actions}
    >
      <ReadingPage key={talk.id} head={head}>
        <AbstractPanel talk={talk} query={route.params.q} />
        {talk.keywords.length > 0 && (
          <Section title={t('details.keywords')}>
            <View className="flex-row flex-wrap gap-x-2">
              {talk.keywords.map((word, index) => (
                <Pill key={index} label={word} icon="search" onPress={() => search(word)} />
              ))}
            </View>
          </Section>
        )}
        <SessionLink session={session} navigation={navigation} />
      </ReadingPage>
    </Screen>
  );
}
