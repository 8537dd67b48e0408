import { sendersOf } from '@congress/core/program/exhibitors.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { Button } from '../common/Button.js';

/** The way from a notice to its exhibitor's page, unless it is shown there. */
export function SenderLinks({ notice }) {
  const { t, text } = useLocale();
  const navigation = useNavigation();
  const program = useProgram();
  if (useRoute().name === 'Exhibitor') return null;
  return sendersOf(program, notice).map((exhibitor) => (
    <Button
      key={exhibitor.id}
      kind="secondary"
      icon="storefront-outline"
      label={t('exhibitors.about', { name: text(exhibitor, 'name') })}
      onPress={() => navigation.push('Exhibitor', { id: exhibitor.id })}
    />
  ));
}
