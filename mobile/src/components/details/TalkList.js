import { talksAt } from '@congress/core/now/whatsOn.js';
import { useGrowingCount } from '../../hooks/useGrowingCount.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Card } from '../common/Card.js';
import { Section } from '../common/Section.js';
import { TalkRow } from './TalkRow.js';

/** A session's talks, with those under way marked. */
export function TalkList({ session }) {
  const { t } = useLocale();
  const program = useProgram();
  const count = useGrowingCount(session.talkIds.length);
  const underWay = new Set(talksAt(program, session, useNow()).underWay);
  const talks = session.talkIds.slice(0, count).map(program.talk);
  return (
    <Section title={t('details.talks')}>
      <Card flush>
        {talks.map((talk, index) => (
          <TalkRow key={talk.id} talk={talk} session={session} isFirst={index === 0} isUnderWay={underWay.has(talk)} />
        ))}
      </Card>
    </Section>
  );
}
