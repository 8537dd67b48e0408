import { Fragment } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { selectFolder } from '../../store/folder/folderSlice.js';
import { loadWholeFolder } from '../../store/folder/folderThunks.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { Skeleton } from '../common/Skeleton.js';

/** A folder that is not read yet must not pass for an empty one. */
export function WhenFolderReady({ children }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const ready = useSelector((state) => selectFolder(state).ready);
  const unreadable = useSelector((state) => selectFolder(state).unreadable);
  const shelf = useSelector((state) => selectFolder(state).shelf);
  // An open editor must not carry one owner's text into another's folder.
  if (ready) return <Fragment key={shelf}>{children}</Fragment>;
  if (!unreadable) return <Skeleton />;
  return (
    <EmptyState icon="alert-circle-outline" title={t('folder.unreadable.title')} hint={t('folder.unreadable.hint')}>
      <Button label={t('common.retry')} onPress={() => dispatch(loadWholeFolder()).catch(() => {})} />
    </EmptyState>
  );
}
