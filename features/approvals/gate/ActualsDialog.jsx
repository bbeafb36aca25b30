import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MINUTE, msOf } from '#rules/time';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { Text } from '@/components/Text';
import { WhenRows } from '@/features/requests/form/WhenRows';
import { completion, nameOfRequest } from '@/features/requests/requestWrites';
import { useOutbox } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { formatMinutes, formatSpan } from '@/utils/format';
import { useCorrectActuals } from '../queries';
import { useNewestOnRefusal } from '../useNewestOnRefusal';
import { offeredActuals, resolveActuals, typedActuals } from './actuals';
import { punctuality } from './punctuality';

const resolverFor = (offered, zone) => (typed) => {
  const span = resolveActuals(typed, offered, zone);
  if (span.problem) return { values: {}, errors: { [span.field]: { type: 'validate', message: span.problem } } };
  return { values: { actual_start: span.starts_at, actual_end: span.ends_at }, errors: {} };
};

function Outcome({ request, span }) {
  if (span.problem) return null;
  if (msOf(span.ends_at) > Date.now() + MINUTE) {
    return <Banner kind="warning" text="That finish has not come yet. Check the date and the times." />;
  }
  // Without the seconds, which the times above do not show.
  const minuteOf = (instant) => Math.floor(msOf(instant) / MINUTE);
  const length = formatMinutes(minuteOf(span.ends_at) - minuteOf(span.starts_at));
  return (
    <Banner icon="stopwatch-outline" text={`Started ${punctuality(request, span.starts_at)}, and took ${length}.`} />
  );
}

function ActualsDialog({ request, offered, title, lead, button, save, onClose }) {
  const zone = useProject().time_zone;
  const form = useForm({ resolver: resolverFor(offered, zone), defaultValues: typedActuals(offered, request, zone) });
  const typed = useWatch({ control: form.control });
  const { submit, failure, busy } = useSubmit(form, async (actuals) => {
    await save(actuals);
    onClose();
  });

  return (
    <Dialog
      title={`${title} ${nameOfRequest(request)}`}
      onClose={closeUnlessTyped(form.formState.isDirty, onClose)}
      footer={<Button main {...button} busy={busy} onPress={submit} />}
    >
      <Text tone="textSoft">
        Planned: {formatSpan(request.starts_at, request.ends_at, zone)}. {lead}
      </Text>
      <View className="-mx-4">
        <WhenRows form={form} labels={['Date', 'Started', 'Finished']} keepLength={false} />
      </View>
      <Outcome request={request} span={resolveActuals(typed, offered, zone)} />
      <FailureBanner error={failure} />
    </Dialog>
  );
}

export function CompleteDialog({ request, onClose }) {
  const outbox = useOutbox();
  const [offered] = useState(() => offeredActuals(request, Date.now()));
  return (
    <ActualsDialog
      request={request}
      offered={offered}
      title="Complete"
      lead={
        request.actual_start ? 'Check when it really ran.' : 'Nobody marked its arrival, so choose when it started.'
      }
      button={{ label: 'Complete', icon: 'checkmark-done' }}
      save={(actuals) => outbox.add(completion(request, actuals))}
      onClose={onClose}
    />
  );
}

/** An admin's correction of a completed request's times. */
export function CorrectionDialog({ request: opened, onClose }) {
  const zone = useProject().time_zone;
  const [request, watch] = useNewestOnRefusal(opened);
  const correcting = useCorrectActuals();
  const recorded = request.actual_end ? formatSpan(request.actual_start, request.actual_end, zone) : 'nothing';
  return (
    <ActualsDialog
      request={request}
      offered={{ starts_at: opened.actual_start, ends_at: opened.actual_end }}
      title="Correct"
      lead={`Recorded: ${recorded}. The history keeps the old times.`}
      button={{ label: 'Save times' }}
      save={(actuals) => watch(correcting.mutateAsync({ request, ...actuals }))}
      onClose={onClose}
    />
  );
}
