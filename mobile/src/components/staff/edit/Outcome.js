import { formatSpan } from '@congress/core/time/clock.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useProgram } from '../../../hooks/useProgram.js';
import { Message } from '../../common/Message.js';
import { RichText } from '../../common/RichText.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';
import { fullTitle } from './Subject.js';

/** What `previewEdit` found: the new times of the sessions that move, and the clashes that the edit makes. */
export function Outcome({ outcome: { moved, clashes } }) {
  const { t, text, language } = useLocale();
  const program = useProgram();
  const span = ({ start, end }) => formatSpan(start, end);
  const inOrder = [...moved].sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  return (
    <>
      {moved.length > 0 && (
        <View className="gap-2 rounded bg-sunken p-3">
          {inOrder.map((session) => (
            <View key={session.id}>
              <Text weight="bold" tone="brand">{`${span(program.session(session.id))} → ${span(session)}`}</Text>
              {moved.length > 1 && <RichText size="sm" tone="soft" source={fullTitle(session, text)} />}
            </View>
          ))}
        </View>
      )}
      {clashes.map((clash, index) => (
        <Message key={index} tone="warning">
          {clash[language]}
        </Message>
      ))}
      {clashes.length === 0 && <Message tone="success">{t('staff.edit.noClash')}</Message>}
    </>
  );
}
