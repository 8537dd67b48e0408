import { useAttempt } from '../../hooks/useAttempt.js';
import { withdrawNotice } from '../../store/notices/thunks.js';
import { AskFirst } from '../common/AskFirst.js';
import { Text } from '../common/Text.js';

export function WithdrawButton({ id, onDone }) {
  const { attempt, busy, problem } = useAttempt();
  return (
    <>
      <AskFirst text="notices.withdraw" busy={busy} onConfirm={() => attempt(withdrawNotice(id), onDone)} />
      {problem && (
        <Text size="sm" tone="danger" role="alert">
          {problem}
        </Text>
      )}
    </>
  );
}
