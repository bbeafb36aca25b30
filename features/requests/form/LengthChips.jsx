import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { resolveSpan } from '#rules/span';
import { MINUTE, fromSite, isDate, isTime, minutesBetween, msOf, toSite } from '#rules/time';
import { Chip } from '@/components/Chip';
import { ChipStrip } from '@/components/ChipStrip';
import { fillIn } from '@/components/form/fillIn';
import { useProject } from '@/store/project';
import { formatMinutes } from '@/utils/format';

const LENGTHS = [15, 30, 60, 120, 240, 480];

/** Sets the end from the start, in hours as they really pass. */
export function LengthChips({ form }) {
  const zone = useProject().time_zone;
  const [date, start, end] = useWatch({ control: form.control, name: ['date', 'start', 'end'] });
  const startsAt = isDate(date) && isTime(start) && fromSite(date, start, zone);
  const span = resolveSpan({ date, start, end }, zone);
  const length = !span.problem && minutesBetween(span.starts_at, span.ends_at);

  return (
    <View className="border-b border-line">
      <ChipStrip label="Length">
        {LENGTHS.map((minutes) => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            chosen={minutes === length}
            disabled={!startsAt}
            onPress={() => fillIn(form, { end: toSite(msOf(startsAt) + minutes * MINUTE, zone).time })}
          />
        ))}
      </ChipStrip>
    </View>
  );
}
