import { liveTagIds } from '@congress/core/folder/records.js';
import { tagNamed } from '@congress/core/folder/tags.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useTagForm } from '../../hooks/useTagForm.js';
import { setFavoriteTag, unstar } from '../../store/folder/favorites.js';
import { selectTagRecords, selectTags } from '../../store/folder/selectors.js';
import { nextTagColor } from '../../styles/tagColors.js';
import { Button } from '../common/Button.js';
import { ChoiceRow } from '../common/ChoiceRow.js';
import { IconButton } from '../common/IconButton.js';
import { Sheet } from '../common/Sheet.js';
import { Text } from '../common/Text.js';
import { TextField } from '../common/TextField.js';
import { View } from '../common/views.js';

/** Each choice is stored at once. Only a name that is still being typed can be lost by closing. */
export function TagPicker({ favorite, onClose }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const tags = useSelector(selectTags);
  const chosen = liveTagIds(favorite, useSelector(selectTagRecords));
  const form = useTagForm();
  const [added, setAdded] = useState(0);
  const { targetType, targetId } = favorite;
  const choose = (tag, isOn) => dispatch(setFavoriteTag(targetType, targetId, tag.id, isOn));

  async function addTag() {
    const tag = tagNamed(tags, form.name) ?? (await form.submit(nextTagColor(tags)));
    if (!tag) return false;
    form.field.onChangeText('');
    setAdded(added + 1);
    return choose(tag, true);
  }

  async function finish() {
    if (!form.isChanged || (await addTag())) onClose();
  }

  function remove() {
    onClose();
    dispatch(unstar(targetType, targetId));
  }

  const footer = (
    <>
      <Button label={t('common.done')} onPress={finish} />
      <Button kind="plain" label={t('folder.removeFavorite')} onPress={remove} />
    </>
  );

  return (
    <Sheet unsaved={form.isChanged} title={t('folder.tags.pickerTitle')} onClose={onClose} footer={footer}>
      <Text tone="soft">{t('folder.tags.pickerHint')}</Text>
      <TextField
        key={added}
        {...form.field}
        onSubmitEditing={addTag}
        trailing={<IconButton icon="add" label={t('folder.tags.add')} onPress={addTag} />}
      />
      <View>
        {tags.map((tag) => (
          <ChoiceRow
            key={tag.id}
            label={tag.name}
            color={tag.color}
            checked={chosen.includes(tag.id)}
            onPress={() => choose(tag, !chosen.includes(tag.id))}
          />
        ))}
      </View>
    </Sheet>
  );
}
