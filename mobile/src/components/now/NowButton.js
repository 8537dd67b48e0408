import { useLocale } from '../../hooks/useLocale.js';
import { Pill } from '../common/Pill.js';

export function NowButton({ onPress }) {
  const { t } = useLocale();
  return <Pill label={t('program.nowButton')} aria-label={t('program.goToNow')} onPress={onPress} />;
}
