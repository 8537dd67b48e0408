import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useTagForm } from '../../hooks/useTagForm.js';
import { selectTags } from '../../store/folder/selectors.js';
import { nextTagColor, TAG_COLORS } from '../../styles/tagColors.js';
import { Button } from '../common/Button.js';
import { ChoiceRow } from '../common/ChoiceRow.js';
import { Sheet } from '../common/Sheet.js';
import { TextField } from '../common/TextField.js';

/** Renames and recolors `tag`, or without one creates a tag. */
export function TagEditor({ tag, onClose }) {
  const { t } = useLocale();
  const tags = useSelector(selectTags);
  const form = useTagForm(tag);
  const [color, setColor] = useState(tag?.color ?? nextTagColor(tags));

  async function save() {
    if (await form.submit(color)) onClose();
  }

  return (
    <Sheet
      visible
      title={t(tag ? 'folder.tags.edit' : 'folder.tags.new')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField {...form.field} onSubmitEditing={save} />
      <View role="radiogroup" aria-label={t('folder.tags.color')} className="flex-row flex-wrap">
        {Object.entries(TAG_COLORS).map(([name, value]) => (
          <View key={name} className="min-w-32 grow basis-1/2">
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
