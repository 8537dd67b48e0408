import { resolveTarget } from '@congress/core/program/lookups.js';
import { plainText } from '@congress/core/text/markup.js';
import { EditButton } from '../../components/account/EditButton.js';
import { Badge } from '../../components/common/Badge.js';
import { Card } from '../../components/common/Card.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Section } from '../../components/common/Section.js';
import { Text } from '../../components/common/Text.js';
import { View } from '../../components/common/views.js';
import { Chairs } from '../../components/details/Chairs.js';
import { HeadCard } from '../../components/details/HeadCard.js';
import { LinkedText, NotFoundScreen, ShareButton } from '../../components/details/lateControls.js';
import { SessionLabels } from '../../components/details/SessionLabels.js';
import { TalkList } from '../../components/details/TalkList.js';
import { WhenAndWhere } from '../../components/details/WhenAndWhere.js';
import { CategoryLabel } from '../../components/program/CategoryLabel.js';
import { sponsorText } from '../../components/program/targetTexts.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

export function SessionScreen({ route }) {
  const locale = useLocale();
  const { t, text } = locale;
  const program = useProgram();
  const target = resolveTarget(program, 'session', route.params.id);
  if (!target) return <NotFoundScreen />;

  const { session } = target;
  const [title, note, description] = ['title', 'note', 'description'].map((field) => text(session, field));
  const sponsor = sponsorText(session, locale);
  const badges = (
    <>
      <View className="max-w-full flex-row flex-wrap gap-x-2 gap-y-1">
        {session.cancelled && <Badge tone="danger" label={t('details.cancelled')} />}
        <CategoryLabel session={session} />
      </View>
      <SessionLabels session={session} />
    </>
  );
  return (
    <Screen
      title={t('details.session')}
      pageTitle={plainText(title)}
      actions={
        <>
          <EditButton type="session" id={session.id} />
          <ShareButton title={title} collection="sessions" id={session.id} />
        </>
      }
    >
      <ScrollPage>
        <HeadCard target={target} badges={badges}>
          <WhenAndWhere target={target} />
          <Chairs session={session} />
          {sponsor ? (
            <Text selectable size="sm" tone="soft" className="py-1">
              {sponsor}
            </Text>
          ) : null}
          {note ? <LinkedText text={note} size="sm" tone="soft" className="py-1" /> : null}
        </HeadCard>
        {session.talkIds.length > 0 && <TalkList session={session} />}
        {description ? (
          <Section title={t('details.about')}>
            <Card>
              <LinkedText text={description} />
            </Card>
          </Section>
        ) : null}
      </ScrollPage>
    </Screen>
  );
}
