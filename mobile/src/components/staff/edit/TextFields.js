import { EDIT_LIMITS } from '@congress/core/publishing/editSchema.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Text } from '../../common/Text.js';
import { TextField } from '../../common/TextField.js';

/** A field for each of `names`, which are keys of `values`. */
export function TextFields({ names, values, change, max, ...props }) {
  const { t } = useLocale();
  return names.map((name) => (
    <TextField
      key={name}
      label={t(`staff.edit.fields.${name}`)}
      defaultValue={values[name]}
      error={values[name].trim().length > max && t('staff.edit.tooLong', { max })}
      onChangeText={(text) => change({ [name]: text })}
      {...props}
    />
  ));
}

export const TitleFields = ({ values, change }) => (
  <TextFields names={['titleJa', 'titleEn']} max={EDIT_LIMITS.title} {...{ values, change }} />
);

export function AbstractFields({ values, change }) {
  const { t } = useLocale();
  return (
    <>
      <TextFields multiline rows={10} names={['bodyJa', 'bodyEn']} max={EDIT_LIMITS.abstract} {...{ values, change }} />
      <Text size="sm" tone="muted">
        {t('staff.edit.markup')}
      </Text>
    </>
  );
}
