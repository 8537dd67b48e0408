import { perProgram } from '@congress/core/program/lookups.js';
import { EDIT_LIMITS } from '@congress/core/publishing/editSchema.js';
import { fold } from '@congress/core/text/fold.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useProgram } from '../../../hooks/useProgram.js';
import { ChoiceRow } from '../../common/ChoiceRow.js';
import { Message } from '../../common/Message.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';
import { TextFields } from './TextFields.js';

const SUGGESTED = 5;

const bare = (text) => fold(text).replace(/\s/g, '');

const namesIn = perProgram(({ people }) =>
  people.map((person) => ({ person, names: [person.nameJa, person.nameKana, person.nameEn].map(bare) })),
);

/** Those whose name holds what was typed. Before anything is, a talk's other authors: one of them usually stands in. */
function suggest(program, talk, typed) {
  const wanted = bare(typed);
  if (!wanted) return (talk?.authorIds ?? []).filter((id) => !talk.speakerIds.includes(id)).map(program.person);
  const found = namesIn(program).filter(({ names }) => names.some((name) => name.includes(wanted)));
  return found.slice(0, SUGGESTED).map(({ person }) => person);
}

function Choices({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text size="sm" weight="semibold" tone="soft">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** Who is replaced as a session's chair or a talk's speaker, and by whom: somebody in the program, or a newcomer. */
export function PersonFields({ target: { talk, session }, values, change }) {
  const { t, text, language } = useLocale();
  const program = useProgram();
  const { replaces, knownId, typed, isVacated, staysAuthor } = values;
  const holders = (talk ? talk.speakerIds : session.chairIds).map(program.person);
  const suggested = suggest(program, talk, typed.nameJa);
  const named = (person) =>
    [text(person, 'name'), (language === 'en' && person.affiliationEn) || person.affiliation]
      .filter(Boolean)
      .join(' · ');
  const typing = {
    values: typed,
    max: EDIT_LIMITS.name,
    change: (fields) => change({ typed: { ...typed, ...fields }, knownId: null }),
  };
  const choice = (field, id, label) => (
    <ChoiceRow key={id} single label={label} checked={values[field] === id} onPress={() => change({ [field]: id })} />
  );

  return (
    <>
      {holders.length > 0 && (
        <Choices label={t('staff.edit.person.replaces')}>
          {holders.map((person) => choice('replaces', person.id, named(person)))}
          {choice('replaces', null, t('staff.edit.person.nobody'))}
        </Choices>
      )}
      {replaces && (
        <ChoiceRow
          label={t(talk ? 'staff.edit.person.staysAuthor' : 'staff.edit.person.vacate')}
          checked={Boolean(talk ? staysAuthor : isVacated)}
          onPress={() => change(talk ? { staysAuthor: !staysAuthor } : { isVacated: !isVacated })}
        />
      )}
      {!(replaces && isVacated) && (
        <>
          <TextFields names={['nameJa']} {...typing} />
          {suggested.length > 0 && (
            <Choices label={t('staff.edit.person.known')}>
              {suggested.map((person) => choice('knownId', person.id, named(person)))}
            </Choices>
          )}
          {!knownId && typed.nameJa.trim() !== '' && (
            <>
              <Message>{t('staff.edit.person.asTyped', { name: typed.nameJa.trim() })}</Message>
              <TextFields names={['nameKana', 'nameEn', 'affiliation']} {...typing} />
            </>
          )}
        </>
      )}
    </>
  );
}
