import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { fromSite, isDate, isTime, toSite } from '#rules/time';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { DateRow } from '@/components/form/DateRow';
import { Field } from '@/components/form/Field';
import { TimeRow } from '@/components/form/TimeRow';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { Text } from '@/components/Text';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { useProject } from '@/store/project';
import { formatMoment } from '@/utils/format';
import { useCorrectActuals } from '../queries';
import { useNewestOnRefusal } from '../useNewestOnRefusal';

const problem = (field, message) => ({ values: {}, errors: { [field]: { type: 'validate', message } } });

const resolverFor = (stamp, zone) => (typed) => {
  if (!isDate(typed.date)) return problem('date', 'Choose a date.');
  const stamped = toSite(stamp, zone);
  const isUntouched = typed.date === stamped.date && typed.time === stamped.time;
  const actual_start = isUntouched ? stamp : isTime(typed.time) && fromSite(typed.date, typed.time, zone);
  return actual_start ? { values: { actual_start }, errors: {} } : problem('time', 'Choose a time that this day has.');
};

/** An admin corrects an arrival stamp, or removes one that was tapped by mistake. */
export function ArrivalDialog({ request: opened, onClose }) {
  const zone = useProject().time_zone;
  const [request, watch] = useNewestOnRefusal(opened);
  const correcting = useCorrectActuals();
  const { date, time } = toSite(opened.actual_start, zone);
  const form = useForm({ resolver: resolverFor(opened.actual_start, zone), defaultValues: { date, time } });
  // A failure shows from the mutation itself.
  const save = (actuals) => watch(correcting.mutateAsync({ request, ...actuals })).then(onClose, () => {});
  const { submit, busy } = useSubmit(form, save);

  return (
    <Dialog
      title={`Correct ${nameOfRequest(request)}`}
      onClose={closeUnlessTyped(form.formState.isDirty, onClose)}
      footer={
        <>
          <Button main label="Save time" busy={busy} onPress={submit} />
          <Button
            look="soft"
            label="It has not arrived"
            disabled={correcting.isPending}
            onPress={() => save({ actual_start: null })}
          />
        </>
      }
    >
      <Text tone="textSoft">
        Marked as arrived: {formatMoment(request.actual_start, zone)}. The history keeps the old time.
      </Text>
      <View className="-mx-4">
        <Field as={DateRow} form={form} name="date" label="Date" />
        <Field as={TimeRow} form={form} name="time" label="Arrived" />
      </View>
      <FailureBanner error={correcting.error} />
    </Dialog>
  );
}
