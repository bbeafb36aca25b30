import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { planSeries } from '#rules/series';
import { addDays, isDate, todayAt, weekdayOf } from '#rules/time';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { useProject } from '@/store/project';
import { countOf, dotted, formatShortDate } from '@/utils/format';
import { useCheckedDates } from './queries';
import { RepeatDialog } from './RepeatDialog';
import { isClashing, tallyWords, weekdayWords } from './repeatWords';

const weeklyFrom = (date) => ({ weekdays: [weekdayOf(date)], until: addDays(date, 28), skipped: [] });

/** The request form's row for its `repeat`. */
export function RepeatRow({ form }) {
  const zone = useProject().time_zone;
  const { value: repeat, onChange } = useController({ control: form.control, name: 'repeat' }).field;
  const [date, start, end, gate_id, equipment_ids] = useWatch({
    control: form.control,
    name: ['date', 'start', 'end', 'gate_id', 'equipment_ids'],
  });
  // The dialog works on a copy, so that opening it for a look turns no repeat on.
  const [editing, setEditing] = useState(null);
  const shown = editing ?? repeat;
  const plan = shown && planSeries({ date, start, end }, shown, zone);
  const dates = useCheckedDates(plan?.dates ?? [], { gate_id, equipment_ids });
  const clashing = dates.filter(isClashing).length;
  const isSet = Boolean(repeat) && !editing;
  const [first] = plan?.booked ?? [];

  const open = () => setEditing(repeat ?? weeklyFrom(isDate(date) ? date : todayAt(zone)));
  function finish(chosen) {
    onChange(chosen);
    setEditing(null);
  }

  return (
    <>
      <Row
        icon="repeat"
        label="Repeat"
        value={repeat && `${weekdayWords(repeat.weekdays)} until ${formatShortDate(repeat.until)}`}
        placeholder="Never"
        hint={isSet && first && dotted(tallyWords(dates), first.date !== date && `from ${formatShortDate(first.date)}`)}
        error={isSet && plan.problem}
        onPress={open}
      />
      {isSet && clashing > 0 && (
        <Banner
          kind="warning"
          title={`Conflict on ${countOf(clashing, 'date')} of this repeat`}
          className="mx-4 mb-1 mt-2"
        >
          <Button look="card" label="Look at the dates" onPress={open} />
        </Banner>
      )}
      {editing && (
        <RepeatDialog
          repeat={editing}
          plan={{ ...plan, dates }}
          onChange={setEditing}
          onDone={() => finish(editing)}
          onRemove={repeat && (() => finish(null))}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
