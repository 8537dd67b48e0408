import { NO_FILTERS, filterSessions } from '@congress/core/program/filters.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { labelChosen } from '../../store/filters.js';
import { Button } from '../common/Button.js';
import { LinkedText } from '../common/LinkedText.js';
import { Sheet } from '../common/Sheet.js';
import { Touchable } from '../common/Touchable.js';
import { LabelBadge } from '../program/LabelBadge.js';

function LabelSheet({ label, onClose }) {
  const { t, text } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const count = filterSessions(useProgram(), { ...NO_FILTERS, labelIds: [label.id] }).length;
  const description = text(label, 'description');
  const showSessions = () => {
    onClose();
    dispatch(labelChosen(label.id));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Program', merge: true }));
  };
  return (
    <Sheet title={text(label, 'name')} onClose={onClose}>
      {description ? <LinkedText text={description} /> : null}
      <Button kind="secondary" label={t('program.labelled', { count })} onPress={showSessions} />
    </Sheet>
  );
}

/** A session's labels, each of which explains itself when tapped. They go in a wrapping row. */
export function SessionLabels({ session }) {
  const program = useProgram();
  const [openId, setOpenId] = useState(null);
  const open = program.label(openId);
  return (
    <>
      {session.labelIds.map((id) => (
        <Touchable key={id} className="min-h-11 max-w-full justify-center" onPress={() => setOpenId(id)}>
          <LabelBadge label={program.label(id)} icon="information-circle-outline" />
        </Touchable>
      ))}
      {open && <LabelSheet label={open} onClose={() => setOpenId(null)} />}
    </>
  );
}
