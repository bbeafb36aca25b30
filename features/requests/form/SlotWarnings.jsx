import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { planSeries } from '#rules/series';
import { isInWorkHours, resolveSpan, typedSpan } from '#rules/span';
import { msOf } from '#rules/time';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { fillIn } from '@/components/form/fillIn';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { cranesOf, useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { formatTimeRange } from '@/utils/format';
import { ConflictNotice } from '../ConflictNotice';
import { FreeSlots } from '../FreeSlots';
import { useConflictCheck } from '../useConflicts';

const SPACED = 'mx-4 mb-1 mt-2';
const MOST_CRANES_OFFERED = 6;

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

function NoCrane({ form }) {
  const [type, equipment_ids] = useWatch({ control: form.control, name: ['type', 'equipment_ids'] });
  const cranes = cranesOf(useSite());
  if (type !== 'crane' || equipment_ids.length > 0 || cranes.length === 0) return null;
  return (
    <Banner title="No crane is chosen" text="Choose one to hold it and tell its operator." className={SPACED}>
      {cranes.length <= MOST_CRANES_OFFERED && (
        <View className="flex-row flex-wrap gap-2">
          {cranes.map(({ id, name }) => (
            <Button
              key={id}
              label={name}
              look="card"
              onPress={() => fillIn(form, { equipment_ids: [id] })}
              className="max-w-full grow"
            />
          ))}
        </View>
      )}
    </Banner>
  );
}

/** The slot that the form holds now, or null while its times make none. A repeat may not book the form's own date. */
function useTypedSlot(form, original) {
  const zone = useProject().time_zone;
  const [date, start, end, gate_id, equipment_ids, repeat] = useWatch({
    control: form.control,
    name: ['date', 'start', 'end', 'gate_id', 'equipment_ids', 'repeat'],
  });
  const span = resolveSpan({ date, start, end }, zone, { keep: original });
  if (span.problem) return null;
  const isBooked = !repeat || planSeries({ date, start, end }, repeat, zone).booked[0]?.date === date;
  return { id: original?.id, ...span, gate_id, equipment_ids, isBooked };
}

/** Warns, while the times, the gate and the equipment are being chosen. Nothing here stops a save. */
export function SlotWarnings({ form, original }) {
  const project = useProject();
  const slot = useTypedSlot(form, original);
  if (!slot) return null;

  const take = (free) => fillIn(form, typedSpan(free.starts_at, free.ends_at, project.time_zone));
  const isOver = slot.isBooked && slot.ends_at !== original?.ends_at && msOf(slot.ends_at) < Date.now();
  const hours = formatTimeRange(project.work_start, project.work_end);
  return (
    <>
      <NoCrane form={form} />
      {slot.isBooked && <DraftConflicts draft={slot} onPick={take} />}
      {!isInWorkHours(slot, project) && (
        <Banner
          icon="moon-outline"
          title="This is outside work hours"
          text={`The site works ${hours}. You can still book it.`}
          className={SPACED}
        />
      )}
      {isOver && <Banner icon="hourglass-outline" text="This time has already passed." className={SPACED} />}
    </>
  );
}

function Reminder({ draft }) {
  const { conflicts } = useConflictCheck(draft);
  if (!conflicts?.length) return null;
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="warning" size={16} tone="warning" />
      <Text size="small" weight="semibold" tone="warning" className="shrink">
        This slot is not free
      </Text>
    </View>
  );
}

/** One line for beside the save button, since on a small phone the warning itself can be scrolled out of sight. */
export function ConflictReminder({ form, original }) {
  const slot = useTypedSlot(form, original);
  return slot?.isBooked ? <Reminder draft={slot} /> : null;
}
