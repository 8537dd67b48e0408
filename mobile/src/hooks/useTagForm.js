import { MAX_TAG_NAME, MAX_TAGS } from '@congress/core/folder/records.js';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { saveTag } from '../store/folder/tags.js';
import { useLocale } from './useLocale.js';

/** `field` is the props of the name's TextField. `submit(color)` gives the saved tag, or shows why there is none. */
export function useTagForm(tag) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [name, setName] = useState(tag?.name ?? '');
  const [problem, setProblem] = useState(null);
  const saving = useRef(null);

  async function save(color) {
    const outcome = await dispatch(saveTag({ id: tag?.id, name, color }));
    saving.current = null;
    setProblem(outcome.problem);
    return outcome.tag;
  }

  const field = {
    label: t('folder.tags.name'),
    defaultValue: tag?.name,
    limit: MAX_TAG_NAME,
    error: problem ? t(`folder.tags.problems.${problem}`, { maxName: MAX_TAG_NAME, maxTags: MAX_TAGS }) : undefined,
    returnKeyType: 'done',
    onChangeText(typed) {
      setName(typed);
      setProblem(null);
    },
  };
  return {
    field,
    name,
    isChanged: name.trim() !== (tag?.name ?? ''),
    submit: (color) => (saving.current ??= save(color)),
  };
}
