import { Screen } from '../../components/common/Screen.js';
import { ZoomFrame } from '../../components/guide/ZoomFrame.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { NotFoundScreen } from '../NotFoundScreen.js';

/** The picture at `index` of a guide page, to zoom. */
export function PictureScreen({ route }) {
  const { t, text } = useLocale();
  const page = useProgram().guidePages.find(({ id }) => id === route.params?.pageId);
  const url = page?.imageUrls[Number(route.params.index)];
  if (!url) return <NotFoundScreen />;
  const title = text(page, 'title');
  return (
    <Screen title={title}>
      <ZoomFrame url={url} label={t('guide.picture', { title })} wholeLabel={t('guide.showWholePicture')} />
    </Screen>
  );
}
