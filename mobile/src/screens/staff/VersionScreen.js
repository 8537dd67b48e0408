import { editionOf, isSample } from '@congress/core/program/edition.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { Text } from '../../components/common/Text.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Loaded } from '../../components/staff/Loaded.js';
import { ChangedItems } from '../../components/staff/review/ChangedItems.js';
import { VersionLine } from '../../components/staff/review/VersionLine.js';
import { useDeskData } from '../../components/staff/useDeskCall.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { loadVersion } from '../../store/staff/publishing.js';

/** One version, and what it changed. */
export function VersionScreen({ route, navigation }) {
  const { t } = useLocale();
  const { version } = route.params;
  const loading = useDeskData(loadVersion, version);
  const live = editionOf(useProgram());
  const isLive = live.publishedAt === loading.data?.publishedAt;
  // No app gives up a real congress for the sample, so going back to it would leave attendees on two programs.
  const canGoBackTo = (kept) => !isLive && (isSample(live) || !isSample(kept));
  return (
    <DeskPage title={t('staff.version', { version })}>
      <Loaded from={loading}>
        {(kept) => (
          <>
            <Card className="gap-2">
              <Text size="sm" tone="soft">
                {kept.congressName}
              </Text>
              <VersionLine kept={kept} isLive={isLive} />
              {canGoBackTo(kept) && (
                <Button
                  kind="secondary"
                  icon="arrow-undo-outline"
                  label={t('staff.history.goBack')}
                  onPress={() => navigation.push('StaffPage', { page: 'rollback', version })}
                />
              )}
            </Card>
            <ChangedItems items={kept.items} />
          </>
        )}
      </Loaded>
    </DeskPage>
  );
}
