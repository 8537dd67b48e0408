import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Message } from '../../components/common/Message.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Section } from '../../components/common/Section.js';
import { Text } from '../../components/common/Text.js';
import { View } from '../../components/common/views.js';
import { useHasOwnData } from '../../hooks/useHasOwnData.js';
import { useLocale } from '../../hooks/useLocale.js';
import { browserKind, wayOutOfApp } from '../../platform/browser.js';
import { selectIsOffline } from '../../store/connection.js';

const Steps = ({ text }) =>
  text.split('\n').map((step, index) => (
    <View key={step} className="flex-row gap-3">
      <Text weight="bold" tone="brand" className="min-w-3">
        {index + 1}
      </Text>
      <Text className="flex-1">{step}</Text>
    </View>
  ));

/** How to get the app to where a browser keeps it, and how to bring along what is already here. */
export function InstallScreen({ navigation }) {
  const { t } = useLocale();
  const browser = browserKind() ?? 'ios';
  const hasOwnData = useHasOwnData();
  const offline = useSelector(selectIsOffline);
  const wayOut = wayOutOfApp();
  const hasMoved = browser === 'homeScreen';
  const settings = <Button kind="secondary" label={t('install.toSync')} onPress={() => navigation.push('Settings')} />;
  return (
    <Screen title={t(`install.${browser}.title`)}>
      <ScrollPage>
        <Text tone="soft">{t(`install.${browser}.why`)}</Text>
        {offline && <Message tone="warning">{t('install.needsSignal')}</Message>}
        {hasOwnData && !hasMoved && (
          <Section title={t('install.bring.title')}>
            <Card className="gap-3">
              <Text>{t('install.bring.how')}</Text>
              {settings}
            </Card>
          </Section>
        )}
        <Section title={t('install.steps')}>
          <Card className="gap-3">
            <Steps text={t(`install.${browser}.steps`)} />
            {wayOut && <Button icon="open-outline" label={t('install.inApp.title')} onPress={wayOut} />}
            {hasMoved && settings}
          </Card>
        </Section>
      </ScrollPage>
    </Screen>
  );
}
