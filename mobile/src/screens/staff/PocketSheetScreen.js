import { editionOf, isSample } from '@congress/core/program/edition.js';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { Message } from '../../components/common/Message.js';
import { DeskPage } from '../../components/staff/DeskPage.js';
import { Problem } from '../../components/staff/Problem.js';
import { PocketSheet } from '../../components/staff/sheet/PocketSheet.js';
import { PrintAlone } from '../../components/staff/sheet/PrintAlone.js';
import { qrSvg, scanAddress } from '../../components/staff/sheet/qrCode.js';
import { useDeskCall } from '../../components/staff/useDeskCall.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { printPage, saveFile } from '../../platform/staffFiles.js';
import { serverAddress } from '../../platform/system.js';
import { recallPassword } from '../../store/staff/passwords.js';

// Attendees' phones could not reach such an address, or could not keep the app offline from it.
const isUnfit = (address) => !/^https:\/\/(?!localhost\b|127\.)/.test(address);

export function PocketSheetScreen() {
  const { t } = useLocale();
  const program = useProgram();
  const isFocused = useIsFocused();
  const { attempt, failure } = useDeskCall();
  const made = useDispatch()(recallPassword());
  const address = serverAddress();
  const svg = useMemo(() => qrSvg(scanAddress(address)), [address]);

  // A password may be that of a congress which is still a draft.
  const { id, nameJa, nameEn } = program.congress;
  const names = made && made.congressId !== id ? [made.congressName] : [...new Set([nameJa, nameEn])].filter(Boolean);
  const sheet = <PocketSheet {...{ names, address, svg }} password={made?.password} />;
  const saveCode = () => attempt(() => saveFile({ name: 'qr-code.svg', type: 'image/svg+xml', content: svg }));
  return (
    <DeskPage title={t('staff.menu.sheet.title')}>
      {isUnfit(address) && <Message tone="warning">{t('staff.sheet.unfitAddress', { address })}</Message>}
      {!made && <Message>{t(isSample(editionOf(program)) ? 'staff.menu.sample' : 'staff.sheet.noPassword')}</Message>}
      {!printPage && <Message>{t('staff.sheet.printInBrowser')}</Message>}
      <ButtonRow>
        {printPage && <Button icon="print-outline" label={t('staff.sheet.print')} onPress={printPage} />}
        <Button kind="secondary" icon="download-outline" label={t('staff.sheet.saveCode')} onPress={saveCode} />
      </ButtonRow>
      <Problem failure={failure} />
      {sheet}
      {isFocused && <PrintAlone>{sheet}</PrintAlone>}
    </DeskPage>
  );
}
