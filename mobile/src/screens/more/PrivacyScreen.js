import { useState } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Message } from '../../components/common/Message.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Section } from '../../components/common/Section.js';
import { Text } from '../../components/common/Text.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

const SECTIONS = ['device', 'everyone', 'account', 'staff', 'calendars', 'deletion'];

function OrganizersPolicy({ congress, url }) {
  const { t } = useLocale();
  const [failed, setFailed] = useState(false);
  const open = () => Linking.openURL(url).catch(() => setFailed(true));
  return (
    <Card className="gap-3">
      <Text>{t('privacy.organizers', { congress })}</Text>
      <Text selectable size="sm" tone="soft">
        {url}
      </Text>
      {failed && <Message tone="danger">{t('privacy.cannotOpen')}</Message>}
      <Button icon="open-outline" label={t('privacy.open')} onPress={open} />
    </Card>
  );
}

function StandardPolicy({ congress }) {
  const { t } = useLocale();
  return (
    <>
      <Text selectable>{t('privacy.intro', { congress })}</Text>
      {SECTIONS.map((name) => (
        <Section key={name} title={t(`privacy.sections.${name}.title`)}>
          <Card className="gap-2">
            {t(`privacy.sections.${name}.body`)
              .split('\n')
              .map((paragraph) => (
                <Text key={paragraph} selectable>
                  {paragraph}
                </Text>
              ))}
          </Card>
        </Section>
      ))}
    </>
  );
}

export function PrivacyScreen({ navigation }) {
  const { t, text } = useLocale();
  const { congress } = useProgram();
  const Policy = congress.privacyUrl ? OrganizersPolicy : StandardPolicy;
  return (
    <Screen title={t('privacy.title')}>
      <ScrollPage>
        <Policy congress={text(congress, 'name')} url={congress.privacyUrl} />
        <Button kind="secondary" label={t('privacy.deletion.title')} onPress={() => navigation.push('DeleteAccount')} />
      </ScrollPage>
    </Screen>
  );
}
