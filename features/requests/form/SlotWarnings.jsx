import { useWatch } from 'react-hook-form';
import { planSeries } from '#rules/series';
import { isInWorkHours, resolveSpan, typedSpan } from '#rules/span';
import { msOf } from '#rules/time';
import { Banner } from '@/components/Banner';
import { fillIn } from '@/components/form/fillIn';
import { useProject } from '@/store/project';
import { formatTimeRange } from '@/utils/format';
import { ConflictNotice } from '../ConflictNotice';
import { FreeSlots } from '../FreeSlots';
import { useConflictCheck } from '../useConflicts';

const SPACED = 'mx-4 mb-1 mt-2';

function DraftConflicts({ draft, onPick }) {
  const { conflicts, unavailable } = useConflictCheck(draft);
  if (unavailable) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="Conflicts cannot be checked"
        text="This day is not on this device, so the slot may be taken. You can still send it."
        className={SPACED}
      />
    );
  }
  return (
    <ConflictNotice request={draft} conflicts={conflicts} className={SPACED}>
      <FreeSlots request={draft} onPick={onPick} />
    </ConflictNotice>
  );
}

/** Warns, while the times, the gate and the equipment are being chosen. Nothing here stops a save. */
export function SlotWarnings({ form, original }) {
  const project = useProject();
  const zone = project.time_zone;
  const [date, start, end, gate_id, equipment_ids, repeat] = useWatch({
    control: form.control,
    name: ['date', 'start', 'end', 'gate_id', 'equipment_ids', 'repeat'],
  });
  const span = resolveSpan({ date, start, end }, zone, { keep: original });
  if (span.problem) return null;

  const booksThisDate = !repeat || planSeries({ date, start, end }, repeat, zone).booked[0]?.date === date;
  const isOver = booksThisDate && span.ends_at !== original?.ends_at && msOf(span.ends_at) < Date.now();
  return (
    <>
      {booksThisDate && (
        <DraftConflicts
          draft={{ id: original?.id, ...span, gate_id, equipment_ids }}
          onPick={(slot) => fillIn(form, typedSpan(slot.starts_at, slot.ends_at, zone))}
        />
      )}
      {!isInWorkHours(span, project) && (
        <Banner
          icon="moon-outline"
          text={`This is outside work hours (${formatTimeRange(project.work_start, project.work_end)}). You can still book it.`}
          className={SPACED}
        />
      )}
      {isOver && <Banner icon="hourglass-outline" text="This time has already passed." className={SPACED} />}
    </>
  );
}
