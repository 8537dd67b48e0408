import { useState } from 'react';
import { Modal } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { InsetsProvider, useInsets } from '../../../platform/safeArea.js';
import { openDraftStore } from '../../../store/staff/draftStore.js';
import { Button } from '../../common/Button.js';
import { ORIENTATIONS } from '../../common/Overlay.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';
import { Problem } from '../Problem.js';
import { useDeskCall } from '../useDeskCall.js';

/** A button that lays `DraftApp` over the whole app. Closing it drops the draft from memory. */
export function DraftViewer({ DraftApp }) {
  const { t } = useLocale();
  const insets = useInsets();
  const { attempt, busy, failure } = useDeskCall();
  const [store, setStore] = useState(null);
  const close = () => setStore(null);
  return (
    <>
      <Button
        kind="secondary"
        icon="eye-outline"
        label={t('staff.draft.look')}
        busy={busy}
        onPress={() => attempt(openDraftStore(), setStore)}
      />
      <Problem failure={failure} />
      {store && (
        <Modal aria-label={t('staff.draft.look')} supportedOrientations={ORIENTATIONS} onRequestClose={close}>
          <View className="flex-1 bg-page">
            <View className="bg-warning-tint" style={{ paddingTop: insets.top }}>
              <View className="flex-row items-center gap-2 pl-4">
                <Text size="sm" weight="bold" tone="warning" className="flex-1 py-1" numberOfLines={2}>
                  {t('staff.draft.banner')}
                </Text>
                <Button kind="plain" label={t('staff.draft.leave')} onPress={close} />
              </View>
            </View>
            <InsetsProvider>
              <DraftApp store={store} />
            </InsetsProvider>
          </View>
        </Modal>
      )}
    </>
  );
}
