import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { profileSchema } from '#rules/team';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { toast } from '@/components/Prompts';
import { NameField } from './NameField';
import { useSaveProfile } from './queries';

const resolver = zodResolver(profileSchema);

export function ProfileDialog({ profile, onClose }) {
  const form = useForm({ resolver, defaultValues: { display_name: profile.display_name, phone: profile.phone ?? '' } });
  const saving = useSaveProfile();
  const { submit, failure, busy } = useSubmit(form, async (fields) => {
    await saving.mutateAsync(fields);
    onClose();
    toast('Saved.');
  });

  return (
    <Dialog
      title="Your details"
      onClose={closeUnlessTyped(form.formState.isDirty, onClose)}
      footer={
        <>
          <FailureBanner error={failure} />
          <Button main label="Save" busy={busy} onPress={submit} />
        </>
      }
    >
      <NameField form={form} />
      <Field
        as={TextField}
        form={form}
        name="phone"
        label="Phone (optional)"
        hint="Only people who share a project with you see your details."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
