import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { displayNameSchema } from '#rules/text';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useSubmit } from '@/components/form/useSubmit';
import { useUser } from '@/store/UserScope';
import { NameField } from './NameField';
import { useProfile, useSaveProfile } from './queries';
import { useSignOut } from './useSignOut';
import { WelcomeFrame } from './WelcomeFrame';

const resolver = zodResolver(z.object({ display_name: displayNameSchema }));

function NameStep() {
  const form = useForm({ resolver, defaultValues: { display_name: '' } });
  const { submit, failure, busy } = useSubmit(form, useSaveProfile().mutateAsync);
  const { email } = useUser();
  const signOut = useSignOut({ keepLink: true });
  return (
    <WelcomeFrame
      title="What is your name?"
      text={`You are new here as ${email}. The people on your sites see your name on your bookings.`}
    >
      <NameField form={form} autoFocus enterKeyHint="done" onSubmitEditing={submit} />
      <FailureBanner error={failure} />
      <Button main look="brand" label="Continue" busy={busy} onPress={submit} />
      <Button look="plain" label="Use another e-mail" onPress={signOut} />
    </WelcomeFrame>
  );
}

/** Holds the app back until the person has an account and a name. */
export function AccountGate({ children }) {
  const profile = useProfile();
  const signOut = useSignOut({ keepLink: true });
  if (profile.data) return profile.data.display_name ? children : <NameStep />;
  return (
    <WelcomeFrame title="Signing you in" text="Getting your account ready.">
      <FailureBanner error={profile.error} />
      <Button
        main
        look="brand"
        label={profile.error ? 'Try again' : 'One moment'}
        busy={!profile.error}
        onPress={() => profile.refetch()}
      />
      {profile.error && <Button look="plain" label="Sign out" onPress={signOut} />}
    </WelcomeFrame>
  );
}
