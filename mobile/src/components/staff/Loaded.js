import { useLocale } from '../../hooks/useLocale.js';
import { describeProblem } from '../../store/staff/problems.js';
import { Button } from '../common/Button.js';
import { Message } from '../common/Message.js';
import { Skeleton } from '../common/Skeleton.js';

/** Draws `children(data)` once a `useDeskData` has it. */
export function Loaded({ from: { data, error, reload }, children }) {
  const { t } = useLocale();
  return (
    <>
      {error && (
        <Message tone="danger" action={<Button kind="plain" label={t('common.retry')} onPress={reload} />}>
          {describeProblem(error)}
        </Message>
      )}
      {data ? children(data) : !error && <Skeleton />}
    </>
  );
}
