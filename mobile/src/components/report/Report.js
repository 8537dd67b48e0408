import { detailsOf, headlineOf } from '@congress/core/report/formats.js';
import { buildReport } from '@congress/core/report/report.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { selectFolder } from '../../store/folder/folderSlice.js';
import { selectNotes } from '../../store/folder/selectors.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';
import { List } from '../common/List.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { ReportActions } from './ReportActions.js';

function wordsOf(t) {
  const group = (key) => t(key, { returnObjects: true });
  return {
    title: t('report.title'),
    other: t('report.other'),
    fields: group('report.fields'),
    status: group('report.status'),
  };
}

function Entry({ entry, report }) {
  const details = detailsOf(entry, report);
  return (
    <Card testID="report-entry" className="gap-1">
      {entry.title ? <Text weight="semibold">{headlineOf(entry)}</Text> : null}
      {details.length > 0 && (
        <Text size="sm" tone="soft">
          {details.join('\n')}
        </Text>
      )}
      {entry.notes ? (
        <View className="mt-1 border-l-2 border-gold pl-3">
          <Text selectable>{entry.notes}</Text>
        </View>
      ) : null}
    </Card>
  );
}

/** The trip report of the folder that is shown, as it will be exported. */
export function Report() {
  const { t, language } = useLocale();
  const program = useProgram();
  const { favorites, tags } = useSelector(selectFolder);
  const notes = useSelector(selectNotes);
  const report = useMemo(
    () => buildReport(program, { favorites, tags, notes }, language, wordsOf(t)),
    [program, favorites, tags, notes, language, t],
  );
  const rows = report.sections.flatMap(({ heading, entries }) => [{ heading }, ...entries]);
  const draw = (row) =>
    row.heading ? (
      <Text heading weight="bold" className="pt-2">
        {row.heading}
      </Text>
    ) : (
      <Entry entry={row} report={report} />
    );

  return (
    <List
      data={rows}
      rowHeight={160}
      getItemType={(row) => (row.heading ? 'heading' : 'entry')}
      renderItem={({ item }) => <View className="px-3 pb-2 roomy:px-4">{draw(item)}</View>}
      ListHeaderComponent={
        rows.length > 0 ? (
          <View className="gap-2 p-3 roomy:px-4">
            <ReportActions report={report} />
            <Text size="sm" tone="muted">
              {t('report.hint')}
            </Text>
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState icon="document-text-outline" title={t('report.emptyTitle')} hint={t('report.emptyHint')} />
      }
    />
  );
}
