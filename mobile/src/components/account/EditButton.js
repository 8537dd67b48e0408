import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { selectIsStaff } from '../../store/account/slice.js';
import { IconButton } from '../common/IconButton.js';
import { latePart } from '../common/latePart.js';

const EditSheet = latePart('EditSheet');

/** For staff alone: opens the same-day edits of a 'session' or a 'talk'. The sheet outlasts an expired sign-in. */
export function EditButton({ type, id }) {
  const { t } = useLocale();
  const isStaff = useSelector(selectIsStaff);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {isStaff && <IconButton icon="construct-outline" label={t('account.edit')} onPress={() => setOpen(true)} />}
      {isOpen && <EditSheet type={type} id={id} onClose={() => setOpen(false)} />}
    </>
  );
}
