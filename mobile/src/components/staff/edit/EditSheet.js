import { resolveTarget } from '@congress/core/program/lookups.js';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useLocale } from '../../../hooks/useLocale.js';
import { useProgram } from '../../../hooks/useProgram.js';
import { checkForUpdate } from '../../../store/program/update.js';
import { loadAbstract } from '../../../store/staff/publishing.js';
import { Card } from '../../common/Card.js';
import { MenuRow } from '../../common/MenuRow.js';
import { Sheet } from '../../common/Sheet.js';
import { Loaded } from '../Loaded.js';
import { useDeskData } from '../useDeskCall.js';
import { EditForm } from './EditForm.js';
import { KINDS, kindsFor } from './kinds.js';
import { Subject } from './Subject.js';

/** The text comes from the server, since staff's own device may be locked or behind. */
function AbstractForm(props) {
  const { t } = useLocale();
  const abstract = useDeskData(loadAbstract, props.target.id);
  if (abstract.data) return <EditForm {...props} abstract={abstract} />;
  return (
    <Sheet title={t('staff.edit.kinds.abstract')} onClose={props.onClose}>
      <Loaded from={abstract} />
    </Sheet>
  );
}

/** The same-day edits of a 'session' or a 'talk': first which one, then its form. */
export function EditSheet({ type, id, onClose }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [kind, setKind] = useState(null);
  const target = resolveTarget(useProgram(), type, id);
  useEffect(() => void dispatch(checkForUpdate()), [dispatch]);
  if (!target) return null;

  const Form = kind === 'abstract' ? AbstractForm : EditForm;
  if (kind) return <Form {...{ kind, target, onClose }} />;
  return (
    <Sheet title={t('account.edit')} onClose={onClose}>
      <Subject target={target} />
      <Card flush className="border border-line">
        {kindsFor(target).map((name) => (
          <MenuRow
            key={name}
            icon={KINDS[name].icon}
            title={t(`staff.edit.kinds.${name}`)}
            onPress={() => setKind(name)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
