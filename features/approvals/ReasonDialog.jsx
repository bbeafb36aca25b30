import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { rejectReasonSchema, voidReasonSchema } from '#rules/decision';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { useDecision } from './queries';

const resolverFor = (reason) => zodResolver(z.object({ reason }));

const ACTIONS = {
  reject: {
    verb: 'Reject',
    label: 'Reason',
    hint: 'Whoever booked it sees this, and can resubmit.',
    resolver: resolverFor(rejectReasonSchema),
  },
  void: {
    verb: 'Void',
    label: 'Reason (optional)',
    hint: 'Its slot is freed. An admin can restore it.',
    resolver: resolverFor(voidReasonSchema),
  },
};

export function ReasonDialog({ request, action, onClose }) {
  const { verb, label, hint, resolver } = ACTIONS[action];
  const form = useForm({ resolver, defaultValues: { reason: '' } });
  const deciding = useDecision();
  const { submit, failure, busy } = useSubmit(form, async ({ reason }) => {
    await deciding.mutateAsync({ request, action, reason });
    onClose();
  });

  return (
    <Dialog
      title={`${verb} ${nameOfRequest(request)}`}
      onClose={closeUnlessTyped(form.formState.isDirty, onClose)}
      footer={<Button main look="danger" label={verb} busy={busy} onPress={submit} />}
    >
      <Field as={TextField} form={form} name="reason" label={label} hint={hint} multiline />
      <FailureBanner error={failure} />
    </Dialog>
  );
}
