import { areAllStarred, tagNameFor } from '@congress/core/folder/starAll.js';
import { isCancelled } from '@congress/core/program/lookups.js';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenDay } from '../../hooks/useOpenDay.js';
import { selectFolder } from '../../store/folder/folderSlice.js';
import { starAllUnder } from '../../store/folder/starAll.js';
import { Button } from '../common/Button.js';

/**
 * Stars what a person presents and chairs, under a tag of their name. Papers that they only co-wrote are no duty, and
 * would fill a professor's day with clashes, so those have a button of their own.
 */
export function StarAllButton({ person, appearances }) {
  const { t, text } = useLocale();
  const dispatch = useDispatch();
  const openDay = useOpenDay();
  const name = tagNameFor(text(person, 'name'));
  const all = appearances.filter((target) => !isCancelled(target));
  const duties = all.filter((target) => target.role !== 'coauthor');
  const first = duties.length > 0 ? duties : all;
  const hasFirst = useSelector((state) => areAllStarred(selectFolder(state), first, name));
  const hasAll = useSelector((state) => areAllStarred(selectFolder(state), all, name));
  if (all.length === 0) return null;
  const offer = t(first.length === all.length ? 'day.person.all' : 'day.person.duties', { number: first.length });

  return (
    <>
      <Button
        kind={hasFirst ? 'secondary' : 'primary'}
        icon={hasFirst ? 'checkmark' : 'star'}
        label={hasFirst ? t('day.person.show') : offer}
        onPress={hasFirst ? openDay : () => dispatch(starAllUnder(name, first))}
      />
      {!hasAll && first.length < all.length && (
        <Button
          kind="plain"
          label={t('day.person.withCoauthored', { number: all.length })}
          onPress={() => dispatch(starAllUnder(name, all))}
        />
      )}
    </>
  );
}
