import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Screen } from '../../components/common/Screen.js';
import { Skeleton } from '../../components/common/Skeleton.js';
import { ChangeList } from '../../components/updates/ChangeList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { loadUpdates } from '../../store/program/changes.js';
import { selectUpdates } from '../../store/program/changesSlice.js';

export function ChangesScreen() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const updates = useSelector(selectUpdates);
  useEffect(() => {
    dispatch(loadUpdates());
  }, [dispatch]);
  return <Screen title={t('updates.whatChanged')}>{updates ? <ChangeList updates={updates} /> : <Skeleton />}</Screen>;
}
