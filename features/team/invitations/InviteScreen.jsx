import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ADDRESSES_AT_ONCE, placeSchema } from '#rules/team';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { countOf } from '@/utils/format';
import { goBack, projectPath } from '@/utils/navigation';
import { CompanyField } from '../companies/CompanyField';
import { RoleField } from '../RoleField';
import { AddressPreview } from './AddressPreview';
import { useAlreadyHere, useInvitePeople } from './queries';
import { readAddresses } from './readAddresses';
import { SendInvitation } from './SendInvitation';

const TYPING_PAUSE_MS = 400;
const MOST = ADDRESSES_AT_ONCE.toLocaleString();

const resolver = zodResolver(
  placeSchema.extend({
    pasted: z
      .string()
      .transform(readAddresses)
      .refine(({ addresses }) => addresses.length > 0, 'Enter an e-mail address, like foreman@company.com.')
      .refine(({ addresses }) => addresses.length <= ADDRESSES_AT_ONCE, `Invite ${MOST} at a time, then the rest.`),
  }),
);

/** Sorts the addresses once the typing pauses, so that half of one is not called a mistake. */
function LivePreview({ form }) {
  const typed = useWatch({ control: form.control, name: 'pasted' });
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { addresses, mistakes } = useMemo(() => readAddresses(settled), [settled]);
  const { data: here = {}, error } = useAlreadyHere(addresses);
  return (
    <>
      <AddressPreview
        fresh={addresses.filter((address) => !here[address])}
        here={addresses.filter((address) => here[address]).map((address) => `${address} (${here[address]})`)}
        mistakes={mistakes}
      />
      {error?.key === 'unreachable' && (
        <Banner kind="warning" icon="cloud-offline" text="Inviting needs a connection. What you typed stays here." />
      )}
    </>
  );
}

function InvitedDialog({ emails, mistakes, onClose }) {
  const next = mistakes.length ? `Fix the ${countOf(mistakes.length, 'other entry', 'other entries')}` : 'Done';
  return (
    <Dialog
      title={`${countOf(emails.length, 'person', 'people')} invited`}
      onClose={onClose}
      footer={<Button main label={next} onPress={onClose} />}
    >
      <Text tone="textSoft">
        The invitation shows when they sign in. Gateboard does not mail them, so let them know.
      </Text>
      <SendInvitation emails={emails} />
    </Dialog>
  );
}

export const InviteScreen = adminsOnly(function Invite() {
  const project = useProject();
  const backTo = projectPath(project.id, 'team');
  const form = useForm({ resolver, defaultValues: { pasted: '', role: 'member', company: '' } });
  const inviting = useInvitePeople();
  const [outcome, setOutcome] = useState(null);
  useLeaveGuard(Boolean(form.formState.dirtyFields.pasted));

  const { submit, failure, busy } = useSubmit(form, async ({ pasted: { addresses, mistakes }, ...place }) => {
    const { emails } = await inviting.mutateAsync({ emails: addresses, ...place });
    if (emails.length === 0) return form.setError('pasted', { message: 'They are already here, or invited.' });
    form.setValue('pasted', mistakes.join('\n'), { shouldDirty: true });
    setOutcome({ emails, mistakes });
  });

  function finish() {
    setOutcome(null);
    if (outcome.mistakes.length === 0) goBack(backTo);
  }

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
        <Button
          label="No addresses? Use a join code"
          icon="qr-code-outline"
          look="tint"
          onPress={() => router.push(projectPath(project.id, 'join-code'))}
        />
        <Field
          as={TextField}
          form={form}
          name="pasted"
          label="E-mail addresses"
          placeholder="foreman@company.com"
          hint={`Type them, or paste up to ${MOST} at a time from a mail or a sheet.`}
          multiline
          style={{ maxHeight: 160 }}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <LivePreview form={form} />
        <Field as={CompanyField} form={form} name="company" label="Company (optional)" />
        <Field as={RoleField} form={form} name="role" />
      </Page>
      {outcome && <InvitedDialog {...outcome} onClose={finish} />}
    </TaskScreen>
  );
});
