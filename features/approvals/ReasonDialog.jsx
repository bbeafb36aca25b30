import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { rejectReasonSchema, voidReasonSchema } from '#rules/decision';
import { formerValues } from '#rules/request';
import { isoOf } from '#rules/time';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { cancelAsk, nameOfRequest } from '@/features/requests/requestWrites';
import { useOutbox } from '@/store/outbox/useOutbox';
import { useDecision } from './queries';
import { USUAL_REASONS, toggleReason } from './reasons';
import { WasNow } from './review/WasNow';
import { useNewestOnRefusal } from './useNewestOnRefusal';

const resolverFor = (reason) => zodResolver(z.object({ reason }));
const OPTIONAL = { label: 'Reason (optional)', resolver: resolverFor(voidReasonSchema) };

const ACTIONS = {
  reject: {
    verb: 'Reject',
    label: 'Reason',
    hint: 'Whoever booked it sees this, and can resubmit.',
    resolver: resolverFor(rejectReasonSchema),
  },
  void: { ...OPTIONAL, verb: 'Void', hint: 'Its slot is freed. An admin can restore it.' },
  ask_cancel: { ...OPTIONAL, verb: 'Ask to cancel', hint: 'Everyone sees that you asked. An admin then voids it.' },
};

export function ReasonDialog({ request: opened, action, onClose }) {
  const { verb, label, hint, resolver } = ACTIONS[action];
  const [request, watch] = useNewestOnRefusal(opened);
  const form = useForm({ resolver, defaultValues: { reason: '' } });
  const typed = useWatch({ control: form.control, name: 'reason' });
  const { isDirty, isSubmitted } = form.formState;
  const outbox = useOutbox();
  const deciding = useDecision();
  const { submit, failure, busy } = useSubmit(form, async ({ reason }) => {
    if (action === 'ask_cancel') await outbox.add(cancelAsk(request, reason, isoOf(Date.now())));
    else await watch(deciding.mutateAsync({ request, action, reason }));
    onClose();
  });
  const toggle = (reason) =>
    form.setValue('reason', toggleReason(typed, reason), { shouldDirty: true, shouldValidate: isSubmitted });

  return (
    <Dialog
      title={`${verb} ${nameOfRequest(request)}`}
      onClose={closeUnlessTyped(isDirty, onClose)}
      footer={
        <>
          <FailureBanner error={failure} />
          <Button main look="danger" label={verb} busy={busy} onPress={submit} />
        </>
      }
    >
      <WasNow request={request} former={formerValues(opened, request)} />
      <Field as={TextField} form={form} name="reason" label={label} hint={hint} multiline />
      <View className="flex-row flex-wrap gap-2">
        {USUAL_REASONS[action].map((reason) => (
          <Chip key={reason} label={reason} chosen={typed.includes(reason)} onPress={() => toggle(reason)} />
        ))}
      </View>
    </Dialog>
  );
}
