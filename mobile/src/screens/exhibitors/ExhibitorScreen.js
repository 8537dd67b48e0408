import { sendersOf } from '@congress/core/program/exhibitors.js';
import { isOnMap } from '@congress/core/program/venue.js';
import { useSelector } from 'react-redux';
import { Card } from '../../components/common/Card.js';
import { ContactLine } from '../../components/common/ContactLine.js';
import { LinkedText } from '../../components/common/LinkedText.js';
import { Logo } from '../../components/common/Logo.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Section } from '../../components/common/Section.js';
import { Text } from '../../components/common/Text.js';
import { View } from '../../components/common/views.js';
import { RoomLink } from '../../components/details/RoomLink.js';
import { NoticeCard } from '../../components/notices/NoticeCard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useLogoBox } from '../../hooks/useLogoBox.js';
import { useProgram } from '../../hooks/useProgram.js';
import { selectVisibleNotices } from '../../store/notices/selectors.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

export function ExhibitorScreen({ route }) {
  const { t, text } = useLocale();
  const program = useProgram();
  const exhibitor = program.exhibitor(route.params.id);
  const logoBox = useLogoBox(exhibitor?.logoUrl, 64, 240);
  const notices = useSelector(selectVisibleNotices).filter((notice) => sendersOf(program, notice).includes(exhibitor));
  if (!exhibitor) return <NotFoundScreen />;

  const { booth, url, logoUrl } = exhibitor;
  const name = text(exhibitor, 'name');
  const description = text(exhibitor, 'description');
  const room = program.room(exhibitor.roomId);
  return (
    <Screen title={t('notices.exhibitor')} pageTitle={name}>
      <ScrollPage>
        <Card className="gap-2">
          {logoBox && (
            <View style={logoBox}>
              <Logo url={logoUrl} />
            </View>
          )}
          <Text heading selectable size="xl" weight="bold">
            {name}
          </Text>
          {booth ? (
            <Text
              size="lg"
              weight="bold"
              tone="brand"
              className="max-w-full self-start rounded bg-brand-tint px-3 py-1"
            >
              {t('exhibitors.booth', { booth })}
            </Text>
          ) : null}
          {description ? <LinkedText text={description} /> : null}
          <View>
            {isOnMap(room) && <RoomLink room={room} />}
            {room && !isOnMap(room) && <ContactLine icon="location-outline" text={text(room, 'name')} />}
            {url ? <ContactLine icon="globe-outline" url={url} /> : null}
          </View>
        </Card>
        {notices.length > 0 && (
          <Section title={t('notices.title')}>
            {notices.map((notice) => (
              <NoticeCard key={notice.id} notice={notice} />
            ))}
          </Section>
        )}
      </ScrollPage>
    </Screen>
  );
}
