import { plainText } from '@congress/core/text/markup.js';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { shareLink } from '../../platform/share.js';
import { showToast } from '../../store/toasts.js';
import { IconButton } from '../common/IconButton.js';

/** Shares the address `/collection/id`. */
export function ShareButton({ title, collection, id }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const share = async () => {
    try {
      const outcome = await shareLink(plainText(title), `/${collection}/${encodeURIComponent(id)}`);
      if (outcome === 'copied') dispatch(showToast({ text: t('details.copied'), tone: 'success' }));
    } catch {
      dispatch(showToast({ text: t('details.shareFailed'), tone: 'danger' }));
    }
  };
  return <IconButton icon="share-outline" label={t('details.share')} onPress={share} />;
}
