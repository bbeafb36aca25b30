import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { ROLES } from '#rules/project';
import { companySchema, emailSchema } from '#rules/text';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { toast } from '@/components/Prompts';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { ROLE_LABELS, optionsOf } from '@/constants/labels';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { goBack, projectPath } from '@/utils/navigation';
import { useInvitePeople } from './invitations';

const resolver = zodResolver(z.object({ email: emailSchema, role: z.enum(ROLES), company: companySchema }));

export const InviteScreen = adminsOnly(function Invite() {
  const backTo = projectPath(useProject().id, 'site-setup');
  const form = useForm({ resolver, defaultValues: { email: '', role: 'member', company: '' } });
  const inviting = useInvitePeople();
  const markSaved = useLeaveGuard(form.formState.isDirty);

  const { submit, failure, busy } = useSubmit(form, async ({ email, ...place }) => {
    const { invited } = await inviting.mutateAsync({ emails: [email], ...place });
    if (!invited) return form.setError('email', { message: 'They are already on this project.' });
    markSaved();
    toast(`Invited ${email}.`);
    goBack(backTo);
  });

  return (
    <TaskScreen
      form
      title="Invite people"
      backTo={backTo}
      footer={
        <>
          <FailureBanner error={failure} />
          <Button main label="Invite" busy={busy} onPress={submit} />
        </>
      }
    >
      <Page>
        <Field
          as={TextField}
          form={form}
          name="email"
          label="E-mail"
          placeholder="foreman@company.com"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Field
          as={SelectField}
          form={form}
          name="role"
          label="Role"
          options={optionsOf(ROLE_LABELS)}
          hint="Members book. Admins also approve, and set up the site."
        />
        <Field
          as={TextField}
          form={form}
          name="company"
          label="Company (optional)"
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
        <Banner text="Tell them to sign in to Gateboard with this address. The invitation waits for them there." />
      </Page>
    </TaskScreen>
  );
});
