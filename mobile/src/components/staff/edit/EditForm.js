import { editRequestSchema, editSchema } from '@congress/core/publishing/editSchema.js';
import { previewEdit } from '@congress/core/publishing/sameDay.js';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../../hooks/useLocale.js';
import { selectSnapshot } from '../../../store/program/slice.js';
import { publishEdit } from '../../../store/staff/publishing.js';
import { showToast } from '../../../store/toasts.js';
import { Button } from '../../common/Button.js';
import { Message } from '../../common/Message.js';
import { Sheet } from '../../common/Sheet.js';
import { Text } from '../../common/Text.js';
import { Problem } from '../Problem.js';
import { useDeskCall } from '../useDeskCall.js';
import { KINDS } from './kinds.js';
import { NoticeOffer, chosenNotice } from './NoticeOffer.js';
import { Outcome } from './Outcome.js';
import { Subject } from './Subject.js';

const NEVER_CLASH = ['title', 'abstract', 'cancel', 'withdraw'];

const useFields = (start) => {
  const [fields, setFields] = useState(start);
  return [fields, (changed) => setFields((last) => ({ ...last, ...changed }))];
};

/**
 * One edit, with what it would do. `abstract` is `{data, reload}` of the present text, where the edit needs it.
 * It is based on the version that was seen when the form opened, until the server has said that this was overtaken.
 */
export function EditForm({ kind, target, abstract, onClose }) {
  const { t, language } = useLocale();
  const dispatch = useDispatch();
  const { attempt, busy, failure } = useDeskCall();
  const { Fields, start, toEdit, notify = false } = KINDS[kind];
  const { type, id, record } = target;
  const latest = useSelector(selectSnapshot);
  const [opened] = useState(() => ({ seen: abstract?.data ?? latest, values: start(record, abstract?.data) }));
  const [values, change] = useFields(opened.values);
  const [choice, changeChoice] = useFields({ isWanted: notify, urgent: false, own: null });
  const [overtaken, setOvertaken] = useState(null);
  // While it is sent, the new version arrives, and the edit must not be shown as made twice.
  const [sentOn, setSentOn] = useState(latest);
  const snapshot = busy ? sentOn : latest;

  const isUntouched = Boolean(Fields) && values === opened.values;
  const { edit, outcome } = useMemo(() => {
    const { data } = editSchema.safeParse({ kind, type, id, ...(toEdit?.(values) ?? values) });
    return data && !isUntouched ? { edit: data, outcome: previewEdit(snapshot, data) } : {};
  }, [kind, type, id, toEdit, values, isUntouched, snapshot]);

  const offered = outcome?.notice;
  const seen = overtaken ? (abstract?.data ?? overtaken) : opened.seen;
  const request =
    offered && editRequestSchema.safeParse({ edit, basedOn: seen, notice: chosenNotice(choice, offered) });

  function done({ version }) {
    dispatch(showToast({ text: t('staff.publish.done', { version }), tone: 'success' }));
    onClose();
  }
  function catchUp({ code }) {
    if (code !== 'changed_meanwhile') return;
    setOvertaken(dispatch((_, getState) => selectSnapshot(getState())));
    abstract?.reload();
  }
  function publish() {
    setSentOn(latest);
    attempt(publishEdit(request.data), done, catchUp);
  }

  const footer = (
    <>
      <Problem failure={failure} />
      <Button label={t('staff.edit.publish')} busy={busy} disabled={!request?.success} onPress={publish} />
    </>
  );
  const isTyped = !['delay', 'room'].includes(kind) && values !== opened.values;
  return (
    <Sheet
      title={t(`staff.edit.kinds.${kind}`)}
      unsaved={isTyped || Boolean(choice.own)}
      footer={footer}
      onClose={onClose}
    >
      <Subject target={target} />
      {overtaken && abstract && (
        <Message tone="warning">
          {[t('staff.edit.abstractNow'), abstract.data.bodyJa, abstract.data.bodyEn].filter(Boolean).join('\n')}
        </Message>
      )}
      {Fields ? <Fields {...{ target, values, change }} /> : <Text>{t(`staff.edit.effects.${kind}`)}</Text>}
      {outcome?.refusal && <Message>{outcome.refusal[language]}</Message>}
      {offered && !NEVER_CLASH.includes(kind) && <Outcome outcome={outcome} />}
      {offered && <NoticeOffer offered={offered} choice={choice} change={changeChoice} />}
    </Sheet>
  );
}
