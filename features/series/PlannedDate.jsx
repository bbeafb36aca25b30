import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { ChosenMark } from '@/components/form/ChosenMark';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { conflictLine } from '@/features/requests/ConflictNotice';
import { useProject } from '@/store/project';
import { formatHours, formatShortDate } from '@/utils/format';
import { isBooked } from './repeatWords';

function remarkOn({ problem, unchecked, conflicts, starts_at, ends_at }, zone) {
  if (problem) return { text: `Left out. ${problem}`, tone: 'danger' };
  if (unchecked) return { text: 'Not checked: this day is not on this device.', tone: 'textHint' };
  if (!conflicts) return { text: 'Checking…', tone: 'textHint' };
  if (conflicts.length === 0) return { text: `Free, ${formatHours(starts_at, ends_at, zone)}`, tone: 'textSoft' };
  const more = conflicts.length > 1 ? `, and ${conflicts.length - 1} more` : '';
  return { text: conflictLine(conflicts[0], zone) + more, tone: 'warning' };
}

/** One date in a repeat's preview. A tap skips it, or takes it back. */
export function PlannedDate({ planned, onPress }) {
  const { text, tone } = remarkOn(planned, useProject().time_zone);
  const booked = isBooked(planned);
  const clashes = planned.conflicts?.length > 0;
  const day = formatShortDate(planned.date);
  return (
    <Touch
      role="checkbox"
      aria-checked={booked}
      aria-label={`${day}: ${clashes ? 'conflict, ' : ''}${text}`}
      disabled={Boolean(planned.problem)}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-line px-4 py-2"
    >
      <ChosenMark multiple chosen={booked} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight={booked ? 'semibold' : 'regular'} tone={booked ? 'text' : 'textHint'} className="flex-1">
            {day}
          </Text>
          {!booked && <Badge label="Skipped" />}
          {booked && clashes && <Badge label="Conflict" icon="warning" tone="warning" fill="warningTint" />}
        </View>
        <Text size="small" tone={tone} numberOfLines={2}>
          {text}
        </Text>
      </View>
    </Touch>
  );
}
