import { NO_FILTERS, filterSessions } from '@congress/core/program/filters.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { labelChosen } from '../../store/filters.js';
import { Button } from '../common/Button.js';
import { LinkedText } from '../common/LinkedText.js';
import { Sheet } from '../common/Sheet.js';

/** What a label means, and the way to the sessions that bear it. */
export function LabelSheet({ label, onClose }) {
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
