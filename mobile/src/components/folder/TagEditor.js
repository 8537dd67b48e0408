import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useTagForm } from '../../hooks/useTagForm.js';
import { selectTags } from '../../store/folder/selectors.js';
import { nextTagColor, TAG_COLORS } from '../../styles/tagColors.js';
import { Button } from '../common/Button.js';
import { ChoiceRow } from '../common/ChoiceRow.js';
import { Sheet } from '../common/Sheet.js';
import { TextField } from '../common/TextField.js';
import { View } from '../common/views.js';

/** Renames and recolors `tag`, or without one creates a tag. */
export function TagEditor({ tag, onClose }) {
  const { t } = useLocale();
  const tags = useSelector(selectTags);
  const form = useTagForm(tag);
  const [firstColor] = useState(tag?.color ?? nextTagColor(tags));
  const [color, setColor] = useState(firstColor);
  const narrow = useIsNarrow();

  async function save() {
    if (await form.submit(color)) onClose();
  }

  return (
    <Sheet
      unsaved={form.isChanged || color !== firstColor}
      title={t(tag ? 'folder.tags.edit' : 'folder.tags.new')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField {...form.field} onSubmitEditing={save} />
      <View role="radiogroup" aria-label={t('folder.tags.color')} className="flex-row flex-wrap">
        {Object.entries(TAG_COLORS).map(([name, value]) => (
          <View key={name} className={narrow ? 'w-full' : 'w-1/2'}>
            <ChoiceRow
              single
              label={t(`folder.tags.colors.${name}`)}
              color={value}
              checked={value === color}
              onPress={() => setColor(value)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
