import { useFormState, useWatch } from 'react-hook-form';
import { endsNextDay } from '#rules/span';
import { addDays, isDate, isTime, minutesOf, timeOf } from '#rules/time';
import { DateRow } from '@/components/form/DateRow';
import { Field } from '@/components/form/Field';
import { TimeRow } from '@/components/form/TimeRow';
import { formatDate } from '@/utils/format';

/** The rows for a form's `date`, `start` and `end`. With `keepLength`, the end follows the start. */
export function WhenRows({ form, labels = ['Date', 'Start', 'End'], keepLength = true, underDate }) {
  const [date, start, end] = useWatch({ control: form.control, name: ['date', 'start', 'end'] });
  const { isSubmitted } = useFormState({ control: form.control });
  const nextDay = isDate(date) && endsNextDay({ start, end });

  // A problem is shown on one row, but any of the three can mend it.
  const recheck = () => isSubmitted && form.trigger(['date', 'start', 'end']);

  function moveEnd(to, from) {
    if (keepLength && [to, from, end].every(isTime)) {
      form.setValue('end', timeOf(minutesOf(end) + minutesOf(to) - minutesOf(from)), { shouldDirty: true });
    }
    recheck();
  }

  return (
    <>
      <Field as={DateRow} form={form} name="date" label={labels[0]} onChanged={recheck} />
      {underDate}
      <Field as={TimeRow} form={form} name="start" label={labels[1]} onChanged={moveEnd} />
      <Field
        as={TimeRow}
        form={form}
        name="end"
        icon="flag-outline"
        label={labels[2]}
        hint={nextDay ? `Ends the next day, ${formatDate(addDays(date, 1))}.` : undefined}
      />
    </>
  );
}
