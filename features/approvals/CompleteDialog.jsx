import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { LONGEST_ACTUAL_HOURS, resolveSpan } from '#rules/span';
import { toSite } from '#rules/time';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useSubmit } from '@/components/form/useSubmit';
import { Text } from '@/components/Text';
import { WhenRows } from '@/features/requests/form/WhenRows';
import { completion, nameOfRequest } from '@/features/requests/requestWrites';
import { useOutbox } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { formatSpan } from '@/utils/format';

const resolverFor = (zone) => (values) => {
  const span = resolveSpan(values, zone, { longestHours: LONGEST_ACTUAL_HOURS });
  if (span.problem) return { values: {}, errors: { [span.field]: { type: 'validate', message: span.problem } } };
  return { values: { actual_start: span.starts_at, actual_end: span.ends_at }, errors: {} };
};

export function CompleteDialog({ request, onClose }) {
  const zone = useProject().time_zone;
  const outbox = useOutbox();
  const form = useForm({
    resolver: resolverFor(zone),
    // The start is never filled in from the plan, or every truck would count as on time.
    defaultValues: { date: toSite(request.starts_at, zone).date, start: '', end: toSite(Date.now(), zone).time },
  });
  const { submit, failure, busy } = useSubmit(form, async (actuals) => {
    await outbox.add(completion(request, actuals));
    onClose();
  });

  return (
    <Dialog
      title={`Complete ${nameOfRequest(request)}`}
      onClose={onClose}
      footer={<Button main label="Complete" icon="checkmark-done" busy={busy} onPress={submit} />}
    >
      <Text tone="textSoft">
        Planned for {formatSpan(request.starts_at, request.ends_at, zone)}. When did it really run?
      </Text>
      <View className="-mx-4">
        <WhenRows form={form} labels={['Date', 'Started', 'Finished']} keepLength={false} />
      </View>
      <FailureBanner error={failure} />
    </Dialog>
  );
}
