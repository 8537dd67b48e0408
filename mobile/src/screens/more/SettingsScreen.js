import { useDispatch, useSelector } from 'react-redux';
import { AbstractSettings } from '../../components/abstracts/AbstractSettings.js';
import { StaffSettings } from '../../components/account/StaffSettings.js';
import { SyncSettings } from '../../components/account/SyncSettings.js';
import { GoogleSettings } from '../../components/calendar/GoogleSettings.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Section } from '../../components/common/Section.js';
import { Segments } from '../../components/common/Segments.js';
import { UpdateSettings } from '../../components/updates/UpdateSettings.js';
import { useLocale } from '../../hooks/useLocale.js';
import { changeSetting, selectSetting } from '../../store/settings.js';

const THEMES = ['light', 'dark', 'system'];

export function SettingsScreen() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const language = useSelector((state) => selectSetting(state, 'language'));
  const theme = useSelector((state) => selectSetting(state, 'theme'));
  // Each language is named in itself, so that it can be found from the other.
  const languages = [
    { value: 'ja', label: '日本語' },
    { value: 'en', label: 'English' },
    { value: 'system', label: t('shell.language.system') },
  ];
  return (
    <Screen title={t('shell.more.settings')}>
      <ScrollPage>
        <Section title={t('shell.language.title')}>
          <Segments
            label={t('shell.language.title')}
            options={languages}
            value={language}
            onChange={(value) => dispatch(changeSetting('language', value))}
          />
        </Section>
        <Section title={t('shell.theme.title')}>
          <Segments
            label={t('shell.theme.title')}
            options={THEMES.map((value) => ({ value, label: t(`shell.theme.${value}`) }))}
            value={theme}
            onChange={(value) => dispatch(changeSetting('theme', value))}
          />
        </Section>
        <AbstractSettings />
        <UpdateSettings />
        <SyncSettings />
        <GoogleSettings />
        <StaffSettings />
      </ScrollPage>
    </Screen>
  );
}
