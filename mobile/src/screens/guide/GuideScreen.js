import { guideSections } from '@congress/core/program/venue.js';
import { useRef, useState } from 'react';
import { Button } from '../../components/common/Button.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { Reveal } from '../../components/common/Reveal.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { Contents } from '../../components/guide/Contents.js';
import { GuidePage } from '../../components/guide/GuidePage.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';

/** Every page, under a table of contents. It opens at the page of the route's `id`, or at the first of its `kind`. */
export function GuideScreen({ route, navigation }) {
  const { t } = useLocale();
  const { guidePages, floorMaps, imageSizes } = useProgram();
  const sections = guideSections(guidePages);
  const pages = sections.flatMap((section) => section.pages);
  const { id, kind } = route.params ?? {};
  const wanted = pages.find((page) => page.id === id) ?? pages.find((page) => page.kind === kind);
  const scroller = useRef(null);
  // Counted, since the same page may be asked for again after scrolling away.
  const [jumps, setJumps] = useState(0);
  function jumpTo(page) {
    navigation.replaceParams(page ? { id: page.id } : {});
    setJumps(jumps + 1);
  }
  const hasContents = pages.length > 1;

  return (
    <Screen
      title={t('guide.title')}
      actions={hasContents && <IconButton icon="list" label={t('guide.toContents')} onPress={() => jumpTo()} />}
    >
      <ScrollPage ref={scroller}>
        {floorMaps.length > 0 && (
          <Button
            kind="secondary"
            icon="map-outline"
            label={t('guide.floorMaps')}
            onPress={() => navigation.push('FloorMap')}
          />
        )}
        {hasContents && (
          <Reveal top scroller={scroller} when={!wanted && jumps}>
            <Contents sections={sections} onSelect={jumpTo} />
          </Reveal>
        )}
        {pages.map((page) => (
          <Reveal top key={page.id} scroller={scroller} when={page === wanted && jumps + 1}>
            <GuidePage
              page={page}
              imageSizes={imageSizes}
              onZoom={(index) => navigation.push('Picture', { pageId: page.id, index })}
            />
          </Reveal>
        ))}
        {pages.length === 0 && floorMaps.length === 0 && (
          <EmptyState icon="map-outline" title={t('guide.empty')} hint={t('guide.emptyHint')} />
        )}
      </ScrollPage>
    </Screen>
  );
}
