import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { voidReasonSchema } from '#rules/decision';
import { toSite } from '#rules/time';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { toast } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { useProject } from '@/store/project';
import { countOf, formatShortDate } from '@/utils/format';
import { useVoidSeriesFrom } from './queries';

const resolver = zodResolver(z.object({ reason: voidReasonSchema }));

export function VoidLaterDialog({ request, later, onClose }) {
  const zone = useProject().time_zone;
  const form = useForm({ resolver, defaultValues: { reason: '' } });
  const voiding = useVoidSeriesFrom();
  const [from, to] = [request, later.at(-1)].map(({ starts_at }) => formatShortDate(toSite(starts_at, zone).date));
  const action = `Void ${countOf(later.length + 1, 'booking')}`;

  const { submit, failure, busy } = useSubmit(form, async ({ reason }) => {
    const voided = await voiding.mutateAsync({ request, reason });
    onClose();
    toast(`Voided ${countOf(voided, 'booking')}.`);
  });

  return (
    <Dialog
      title={`${action}?`}
      onClose={closeUnlessTyped(form.formState.isDirty, onClose)}
      footer={<Button main look="danger" label={action} busy={busy} onPress={submit} />}
    >
      <Text tone="textSoft">
        {`This voids the repeat from ${from} to ${to} and frees those slots. Earlier dates stay, and each can be restored by itself.`}
      </Text>
      <Field as={TextField} form={form} name="reason" label="Reason (optional)" multiline />
      <FailureBanner error={failure} />
    </Dialog>
  );
}
