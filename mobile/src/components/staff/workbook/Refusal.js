import { useLocale } from '../../../hooks/useLocale.js';
import { Button } from '../../common/Button.js';
import { ButtonRow } from '../../common/ButtonRow.js';
import { Card } from '../../common/Card.js';
import { Message } from '../../common/Message.js';
import { Text } from '../../common/Text.js';
import { Findings } from './Findings.js';

const isAboutHidden = ({ code }) => code === 'hidden_rows' || code === 'hidden_sheet';

const listRows = (spans) => spans.map(([from, to]) => (from === to ? from : `${from}–${to}`)).join(', ');

/** In words of its own, since the server's name the command's options. */
function HiddenQuestion({ hidden, onAnswer }) {
  const { t } = useLocale();
  return (
    <Card className="gap-2">
      <Text role="alert" weight="bold">
        {t('staff.upload.hidden.question')}
      </Text>
      {hidden.map(({ sheet, params: { spans } }, index) => (
        <Text key={index} tone="soft">
          {spans
            ? t('staff.upload.hidden.rows', { sheet, rows: listRows(spans) })
            : t('staff.upload.hidden.sheet', { sheet })}
        </Text>
      ))}
      <ButtonRow>
        {['include', 'skip'].map((answer) => (
          <Button
            key={answer}
            kind="secondary"
            label={t(`staff.upload.hidden.${answer}`)}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}

/** Why a workbook did not become the draft. `onAnswer` gets 'include' or 'skip', for what is hidden in it. */
export function Refusal({ faults: { errors, errorCount, warnings, warningCount }, onAnswer }) {
  const { t } = useLocale();
  const hidden = errors.filter(isAboutHidden);
  const others = errors.filter((error) => !isAboutHidden(error));
  return (
    <>
      {hidden.length > 0 && <HiddenQuestion hidden={hidden} onAnswer={onAnswer} />}
      {others.length > 0 && <Message tone="danger">{t('staff.upload.refused')}</Message>}
      <Findings kind="errors" findings={others} count={errorCount - hidden.length} />
      <Findings kind="warnings" findings={warnings} count={warningCount} />
    </>
  );
}
