import { View } from 'react-native';
import { freeSlots } from '#rules/freeSlots';
import { addDays, boundsOf, msOf, toSite } from '#rules/time';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useClosures } from '@/features/closures/queries';
import { useProject } from '@/store/project';
import { formatDay, formatSpan, formatTime } from '@/utils/format';
import { useNow } from '@/utils/useNow';
import { useObstaclesOn } from './useConflicts';

const DAYS_SEARCHED = 7;

function useFreeSlots(request) {
  const project = useProject();
  const earliest = Math.max(msOf(request.starts_at), useNow());
  // The days searched begin where closures end, so that a crane that is down for a month still has times to offer.
  const [firstOpen] = freeSlots(request, { closures: useClosures().data, project, from: earliest, count: 1 });
  const from = firstOpen?.starts_at ?? earliest;
  const first = toSite(from, project.time_zone).date;
  const last = addDays(first, DAYS_SEARCHED - 1);

  const { others, closures, known, unavailable } = useObstaclesOn(first, last);
  const until = boundsOf(first, last, project.time_zone).to;
  return { slots: known ? freeSlots(request, { others, closures, project, from, until }) : undefined, unavailable };
}

function Slot({ slot, ...props }) {
  const zone = useProject().time_zone;
  const { date, time } = toSite(slot.starts_at, zone);
  return (
    <Touch
      aria-label={`Free: ${formatSpan(slot.starts_at, slot.ends_at, zone)}`}
      className="min-h-12 grow items-center justify-center rounded-md border border-line bg-card px-1.5 py-1"
      {...props}
    >
      <Text size="small" weight="bold">
        {formatTime(time)}
      </Text>
      <Text size="caption" tone="textSoft">
        {formatDay(date, zone)}
      </Text>
    </Touch>
  );
}

/** The next three times when all that `request` needs is free. `onPick` gets `{ starts_at, ends_at }`. */
export function FreeSlots({ request, onPick, disabled }) {
  const { slots, unavailable } = useFreeSlots(request);
  const waiting = unavailable ? 'Free times will show when you have a signal.' : 'Looking for free times…';
  const found = slots?.length ? 'Next free times' : 'Nothing this long is free in the week that follows.';
  return (
    <View className="gap-1.5">
      <Text size="small" weight="semibold" tone="textSoft">
        {slots ? found : waiting}
      </Text>
      {slots?.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {slots.map((slot) => (
            <Slot key={slot.starts_at} slot={slot} disabled={disabled} onPress={() => onPick(slot)} />
          ))}
        </View>
      )}
    </View>
  );
}
