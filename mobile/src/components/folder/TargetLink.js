import { resolveTarget } from '@congress/core/program/lookups.js';
import { useNavigation } from '@react-navigation/native';
import { useProgram } from '../../hooks/useProgram.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { TargetSummary } from './TargetSummary.js';

/** Leads from a note to its session or talk, while the program has it. */
export function TargetLink({ record }) {
  const navigation = useNavigation();
  const target = resolveTarget(useProgram(), record.targetType, record.targetId);
  if (!target) return <TargetSummary record={record} />;
  return (
    <Touchable
      className="min-h-11 flex-row items-center justify-between gap-2 pr-3"
      onPress={() => navigation.push(target.talk ? 'Talk' : 'Session', { id: target.id })}
    >
      <TargetSummary record={record} />
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}
