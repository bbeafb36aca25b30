import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema } from '#rules/text';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Text } from '@/components/Text';
import { sendCode } from '@/store/session';
import { useSignInCall } from './useSignInCall';
import { WelcomeFrame } from './WelcomeFrame';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function EmailStep({ email, onSent }) {
  const form = useForm({ resolver, defaultValues: { email } });
  const { attempt, busy, problem } = useSignInCall();
  const submit = form.handleSubmit(async (values) => {
    if (await attempt(() => sendCode(values.email))) onSent(values.email);
  });

  return (
    <WelcomeFrame title="Sign in" text="We will e-mail you a one-time code.">
      <Field
        as={TextField}
        form={form}
        name="email"
        label="Work e-mail"
        placeholder="you@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {problem && <Banner kind="danger" text={problem} />}
      <Button main look="brand" label={problem ? 'Try again' : 'Send code'} busy={busy} onPress={submit} />
      {/* A try that got no answer may still have sent one, and Supabase sends no second for a minute. */}
      {problem && (
        <Button
          look="plain"
          label="I already have a code"
          onPress={form.handleSubmit((values) => onSent(values.email))}
        />
      )}
      <Text size="small" tone="textHint" className="text-center">
        14 days free. No card. Unlimited people.
      </Text>
    </WelcomeFrame>
  );
}
