import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { ChipStrip } from '@/components/ChipStrip';
import { fillIn } from '@/components/form/fillIn';
import { useProject } from '@/store/project';
import { formatDay } from '@/utils/format';
import { LengthChips } from './LengthChips';
import { ListRow } from './ListRow';
import { SiteTimeNote } from './SiteTimeNote';
import { SlotWarnings } from './SlotWarnings';
import { WhenRows } from './WhenRows';

/** When a request is and what it takes, with the warnings about that. `likelyDates` are offered at one tap each. */
export function SlotFields({ form, original, likelyDates }) {
  const zone = useProject().time_zone;
  const chosenDate = useWatch({ control: form.control, name: 'date' });
  const dateChips = likelyDates && (
    <View className="border-b border-line">
      <ChipStrip label="Likely dates">
        {likelyDates.map((date) => (
          <Chip
            key={date}
            label={formatDay(date, zone)}
            chosen={date === chosenDate}
            onPress={() => fillIn(form, { date })}
          />
        ))}
      </ChipStrip>
    </View>
  );
  return (
    <>
      <SiteTimeNote date={chosenDate} />
      <WhenRows form={form} underDate={dateChips} />
      <LengthChips form={form} />
      <ListRow form={form} name="gate_id" original={original} none="No gate" />
      <ListRow form={form} name="equipment_ids" original={original} multiple />
      <SlotWarnings form={form} original={original} />
    </>
  );
}
