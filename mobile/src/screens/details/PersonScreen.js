import { roleIn } from '@congress/core/people/roles.js';
import { appearancesOf } from '@congress/core/program/appearances.js';
import { useMemo } from 'react';
import { Card } from '../../components/common/Card.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Text } from '../../components/common/Text.js';
import { StarAllButton } from '../../components/day/StarAllButton.js';
import { ShareButton } from '../../components/details/ShareButton.js';
import { TargetRow } from '../../components/program/TargetRow.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

export function PersonScreen({ route }) {
  const { t, text, language } = useLocale();
  const program = useProgram();
  const { id } = route.params;
  const person = program.person(id);
  const appearances = useMemo(() => appearancesOf(program, id), [program, id]);
  const nameSize = useIsNarrow() ? 'lg' : '2xl';
  if (!person) return <NotFoundScreen />;

  const name = text(person, 'name');
  const otherNames = [person.nameJa, person.nameKana, person.nameEn].filter((other) => other && other !== name);
  const affiliation = (language === 'en' && person.affiliationEn) || person.affiliation;
  return (
    <Screen
      title={t('details.person')}
      pageTitle={name}
      actions={<ShareButton title={name} collection="people" id={id} />}
    >
      <ScrollPage>
        <Card className="gap-1">
          <Text heading selectable size={nameSize} weight="bold">
            {name}
          </Text>
          {otherNames.length > 0 && (
            <Text size="sm" tone="muted">
              {otherNames.join('  ·  ')}
            </Text>
          )}
          {affiliation ? <Text tone="soft">{affiliation}</Text> : null}
        </Card>
        <StarAllButton person={person} appearances={appearances} />
        {appearances.map((target) => (
          <TargetRow
            key={`${target.type} ${target.id}`}
            target={target}
            eyebrow={roleIn(target.title ?? '', language) || t(`details.${target.role}`)}
          />
        ))}
      </ScrollPage>
    </Screen>
  );
}
