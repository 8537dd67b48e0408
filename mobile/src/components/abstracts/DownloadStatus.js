import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { refreshAbstracts } from '../../store/abstracts/refresh.js';
import { openUnlockSheet } from '../../store/abstracts/sheet.js';
import { selectAbstracts, selectDownloadProblem, selectDownloadProgress } from '../../store/abstracts/slice.js';
import { Button } from '../common/Button.js';
import { Message } from '../common/Message.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';

export function DownloadProgress({ fraction }) {
  const { t } = useLocale();
  const percent = Math.floor(fraction * 100);
  return (
    <View className="gap-2">
      <View className="flex-row justify-between gap-2">
        <Text tone="soft" className="shrink">
          {t('abstracts.downloading')}
        </Text>
        <Text weight="semibold">{`${percent}%`}</Text>
      </View>
      <ProgressBar label={t('abstracts.downloading')} fraction={fraction} height={8} />
    </View>
  );
}

/** The download's progress, or why it is not complete. While there is neither, `children`. A `quiet` one shows no progress. */
export function DownloadStatus({ quiet = false, children = null }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const progress = useSelector(selectDownloadProgress);
  const problem = useSelector(selectDownloadProblem);
  const hasAbstracts = useSelector((state) => selectAbstracts(state) !== null);
  if (progress !== null) return quiet ? children : <DownloadProgress fraction={progress} />;
  if (!problem) return children;

  const isRevoked = problem === 'revoked';
  const key = hasAbstracts && !isRevoked && problem !== 'storage' ? 'stale' : problem;
  return (
    <View className="gap-2">
      <Message tone="warning">{t(`abstracts.download.${key}`)}</Message>
      <Button
        kind="secondary"
        label={t(isRevoked ? 'abstracts.enterPassword' : 'common.retry')}
        onPress={() => dispatch(isRevoked ? openUnlockSheet() : refreshAbstracts())}
      />
    </View>
  );
}
