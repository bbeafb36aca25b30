import { useWatch } from 'react-hook-form';
import { resolveSpan } from '#rules/span';
import { useProject } from '@/store/project';
import { ConflictNotice } from '../ConflictNotice';
import { useConflicts } from '../useConflicts';

function DraftConflicts({ draft }) {
  return <ConflictNotice request={draft} conflicts={useConflicts(draft)} className="mx-4 my-3" />;
}

/** Warns of conflicts while the times, the gate and the equipment are being chosen. */
export function SlotWarnings({ form, original }) {
  const project = useProject();
  const [date, start, end, gate_id, equipment_ids] = useWatch({
    control: form.control,
    name: ['date', 'start', 'end', 'gate_id', 'equipment_ids'],
  });
  const span = resolveSpan({ date, start, end }, project.time_zone, { keep: original });
  return span.problem ? null : <DraftConflicts draft={{ id: original?.id, ...span, gate_id, equipment_ids }} />;
}
