import { MAX_TAGS } from '@congress/core/folder/records.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { selectTags } from '../../store/folder/selectors.js';
import { deleteTag } from '../../store/folder/tags.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { EmptyState } from '../common/EmptyState.js';
import { IconButton } from '../common/IconButton.js';
import { ScrollPage } from '../common/ScrollPage.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { TagEditor } from './TagEditor.js';
import { TagName } from './TagName.js';

export function TagList() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const tags = useSelector(selectTags);
  const [editing, setEditing] = useState(null);
  const [deleting, setDeleting] = useState(null);

  return (
    <ScrollPage>
      <Button icon="add" label={t('folder.tags.new')} onPress={() => setEditing({})} />
      {tags.length === 0 ? (
        <EmptyState icon="pricetag-outline" title={t('folder.tags.emptyTitle')} hint={t('folder.tags.emptyHint')} />
      ) : (
        <View className="gap-2">
          <Text size="sm" tone="muted">
            {t('folder.tags.used', { number: tags.length, max: MAX_TAGS })}
          </Text>
          {tags.map((tag) => (
            <Card key={tag.id} flush className="flex-row items-center py-1 pl-4 pr-1">
              <View className="flex-1">
                <TagName tag={tag} weight="medium" />
              </View>
              <IconButton
                icon="create-outline"
                label={t('folder.tags.editNamed', { name: tag.name })}
                onPress={() => setEditing({ tag })}
              />
              <IconButton
                icon="trash-outline"
                label={t('folder.tags.deleteNamed', { name: tag.name })}
                onPress={() => setDeleting(tag)}
              />
            </Card>
          ))}
        </View>
      )}
      {editing && <TagEditor tag={editing.tag} onClose={() => setEditing(null)} />}
      {deleting && (
        <ConfirmDialog
          title={t('folder.tags.deleteTitle', { name: deleting.name })}
          message={t('folder.tags.deleteBody')}
          actions={[{ label: t('common.delete'), kind: 'danger', onPress: () => dispatch(deleteTag(deleting.id)) }]}
          onClose={() => setDeleting(null)}
        />
      )}
    </ScrollPage>
  );
}
