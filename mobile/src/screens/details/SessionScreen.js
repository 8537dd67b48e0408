import { roleIn } from '@congress/core/people/roles.js';
import { resolveTarget } from '@congress/core/program/lookups.js';
import { plainText } from '@congress/core/text/markup.js';
import { Card } from '../../components/common/Card.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Section } from '../../components/common/Section.js';
import { Text } from '../../components/common/Text.js';
import { chairAffiliation } from '../../components/details/affiliations.js';
import { PersonLink } from '../../components/details/PersonLink.js';
import { ShareButton } from '../../components/details/ShareButton.js';
import { TalkCard } from '../../components/details/TalkCard.js';
import { Title } from '../../components/details/Title.js';
import { WhenAndWhere } from '../../components/details/WhenAndWhere.js';
import { TargetActions } from '../../components/folder/TargetActions.js';
import { CategoryLabel } from '../../components/program/CategoryLabel.js';
import { useGrowingCount } from '../../hooks/useGrowingCount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

function Talks({ program, session: { talkIds } }) {
  const count = useGrowingCount(talkIds.length);
  return talkIds.slice(0, count).map((id) => <TalkCard key={id} talk={program.talk(id)} />);
}

export function SessionScreen({ route }) {
  const { t, text, language } = useLocale();
  const program = useProgram();
  const target = resolveTarget(program, 'session', route.params.id);
  if (!target) return <NotFoundScreen />;

  const { session } = target;
  const title = text(session, 'title');
  const note = text(session, 'note');
  return (
    <Screen
      title={t('details.session')}
      pageTitle={plainText(title)}
      actions={<ShareButton title={title} collection="sessions" id={session.id} />}
    >
      <ScrollPage>
        <Card className="gap-2">
          <CategoryLabel category={program.category(session.categoryId)} />
          <Title record={session} />
          <WhenAndWhere target={target} />
          {note ? (
            <Text selectable size="sm" tone="soft">
              {note}
            </Text>
          ) : null}
          <TargetActions target={target} />
        </Card>
        {session.chairIds.length > 0 && (
          <Section title={t('details.chairs')}>
            <Card flush className="px-4 py-1">
              {session.chairIds.map((id, index) => {
                const person = program.person(id);
                const { role, affiliation } = session.chairDetails[index];
                return (
                  <PersonLink
                    key={id}
                    person={person}
                    role={roleIn(role, language)}
                    detail={chairAffiliation(affiliation, person, language)}
                  />
                );
              })}
            </Card>
          </Section>
        )}
        {session.talkIds.length > 0 && (
          <Section title={t('details.talks')}>
            <Talks program={program} session={session} />
          </Section>
        )}
      </ScrollPage>
    </Screen>
  );
}
