import { checkNoticeField, NOTICE_LIMITS } from '@congress/core/notices/notices.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { Button } from '../../common/Button.js';
import { ChoiceRow } from '../../common/ChoiceRow.js';
import { Message } from '../../common/Message.js';
import { Text } from '../../common/Text.js';
import { TextField } from '../../common/TextField.js';
import { View } from '../../common/views.js';

/** The notice to post for a `choice` and the one that was `offered`. Null for none. */
export function chosenNotice({ isWanted, urgent, own }, offered) {
  const { title, body } = own ?? offered;
  return isWanted ? { title, body, urgent } : null;
}

/** `choice` is `{isWanted, urgent, own}`. `own` is a rewording, `{title, body, from}`, of the offered body `from`. */
export function NoticeOffer({ offered, choice: { isWanted, urgent, own }, change }) {
  const { t } = useLocale();
  const reset = <Button kind="plain" label={t('staff.edit.notice.reset')} onPress={() => change({ own: null })} />;
  return (
    <View className="gap-1">
      <ChoiceRow
        label={t('staff.edit.notice.post')}
        checked={isWanted}
        onPress={() => change({ isWanted: !isWanted })}
      />
      {isWanted && (
        <>
          {own ? (
            <>
              {own.from !== offered.body && (
                <Message tone="warning" action={reset}>
                  {t('staff.edit.notice.outdated')}
                </Message>
              )}
              {['title', 'body'].map((field) => (
                <TextField
                  key={field}
                  label={t(`notices.fields.${field}`)}
                  multiline={field === 'body'}
                  limit={NOTICE_LIMITS[field]}
                  defaultValue={own[field]}
                  error={checkNoticeField(field, own[field]) && t('staff.length', { max: NOTICE_LIMITS[field] })}
                  onChangeText={(text) => change({ own: { ...own, [field]: text } })}
                />
              ))}
            </>
          ) : (
            <View className="gap-1 rounded border border-line px-3 pt-3">
              <Text size="sm" weight="bold">
                {offered.title}
              </Text>
              <Text size="sm" tone="soft">
                {offered.body}
              </Text>
              <Button
                kind="plain"
                label={t('staff.edit.notice.reword')}
                onPress={() => change({ own: { ...offered, from: offered.body } })}
              />
            </View>
          )}
          <ChoiceRow
            label={t('staff.edit.notice.urgent')}
            checked={urgent}
            onPress={() => change({ urgent: !urgent })}
          />
        </>
      )}
    </View>
  );
}
