import { useState } from 'react';
import { useProgram } from '../../hooks/useProgram.js';
import { Touchable } from '../common/Touchable.js';
import { LabelBadge } from '../program/LabelBadge.js';
import { LabelSheet } from './lateControls.js';

/** A session's labels, each of which explains itself when tapped. They go in a wrapping row. */
export function SessionLabels({ session }) {
  const program = useProgram();
  const [openId, setOpenId] = useState(null);
  const open = program.label(openId);
  return (
    <>
      {session.labelIds.map((id) => (
        <Touchable key={id} className="min-h-11 max-w-full justify-center" onPress={() => setOpenId(id)}>
          <LabelBadge label={program.label(id)} icon="information-circle-outline" />
        </Touchable>
      ))}
      {open && <LabelSheet label={open} onClose={() => setOpenId(null)} />}
    </>
  );
}
