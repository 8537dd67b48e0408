import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Segments } from '../../components/common/Segments.js';
import { GuidePage } from '../../components/guide/GuidePage.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

const KINDS = ['overview', 'access'];

export function GuideScreen({ route, navigation }) {
  const { t } = useLocale();
  const { guidePages, floorMaps, imageSizes } = useProgram();
  const kinds = KINDS.filter((kind) => guidePages.some((page) => page.kind === kind));
  const shown = kinds.find((kind) => kind === route.params?.kind) ?? kinds[0];

  return (
    <Screen title={t('guide.title')}>
      <ScrollPage>
        {floorMaps.length > 0 && (
          <Button
            kind="secondary"
            icon="map-outline"
            label={t('guide.floorMaps')}
            onPress={() => navigation.push('FloorMap')}
          />
        )}
        {kinds.length > 1 && (
          <Segments
            label={t('guide.title')}
            options={kinds.map((value) => ({ value, label: t(`guide.${value}`) }))}
            value={shown}
            onChange={(kind) => navigation.setParams({ kind })}
          />
        )}
        {guidePages
          .filter((page) => page.kind === shown)
          .map((page) => (
            <GuidePage key={page.id} page={page} imageSizes={imageSizes} />
          ))}
        {kinds.length === 0 && floorMaps.length === 0 && (
          <EmptyState icon="map-outline" title={t('guide.empty')} hint={t('guide.emptyHint')} />
        )}
      </ScrollPage>
    </Screen>
  );
}
