import { reportHtml, reportText } from '@congress/core/report/formats.js';
import { reportWorkbook, WORKBOOK_TYPE } from '@congress/core/report/workbook.js';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { writeClipboard } from '../../platform/clipboard.js';
import { canShareText, printPage, saveFile, shareText } from '../../platform/handOut.js';
import { showToast } from '../../store/toasts.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';

/** The ways to take a report out of the app. */
export function ReportActions({ report }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const say = (key, tone) => dispatch(showToast({ text: t(`report.${key}`), tone }));
  const way = (name, icon, run) => (
    <Button
      compact
      kind="secondary"
      icon={icon}
      label={t(`report.${name}`)}
      onPress={() =>
        Promise.resolve()
          .then(run)
          .catch(() => say('failed', 'danger'))
      }
    />
  );
  return (
    <ButtonRow>
      {way('copy', 'copy-outline', () => writeClipboard(reportText(report)).then(() => say('copied', 'success')))}
      {canShareText() && way('share', 'share-outline', () => shareText(report.title, reportText(report)))}
      {way('print', 'print-outline', () => printPage(reportHtml(report)))}
      {way('excel', 'grid-outline', () => saveFile('trip-report.xlsx', reportWorkbook(report), WORKBOOK_TYPE))}
    </ButtonRow>
  );
}
