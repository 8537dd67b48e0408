import { useDispatch } from 'react-redux';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { changeSetting } from '../../store/settings.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { Screen } from '../common/Screen.js';
import { ScrollPage } from '../common/ScrollPage.js';

/** The frame of the desk's screens. Staff often share a laptop, so each offers the other language. */
export function DeskPage({ title, children }) {
  const { t, language } = useLocale();
  const dispatch = useDispatch();
  const switching = {
    icon: 'language-outline',
    label: t('staff.otherLanguage'),
    onPress: () => dispatch(changeSetting('language', language === 'ja' ? 'en' : 'ja')),
  };
  const otherLanguage = useIsNarrow() ? <IconButton {...switching} /> : <Button kind="plain" {...switching} />;
  return (
    <Screen title={title} actions={otherLanguage}>
      <ScrollPage>{children}</ScrollPage>
    </Screen>
  );
}
