import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { toast } from '@/components/Prompts';
import { sendCode, verifyCode } from '@/store/session';
import { useNow } from '@/utils/useNow';
import { useSignInCall } from './useSignInCall';
import { WelcomeFrame } from './WelcomeFrame';

// Supabase refuses a second code sooner, and its codes have 6 to 10 digits.
const RESEND_SECONDS = 60;
const SHORTEST_CODE = 6;

export function CodeStep({ email, onBack }) {
  const [code, setCode] = useState('');
  const [tooShort, setTooShort] = useState(false);
  const [sentAt, setSentAt] = useState(Date.now);
  const { attempt, busy, problem } = useSignInCall();
  const wait = Math.min(RESEND_SECONDS, RESEND_SECONDS - Math.floor((useNow(1000) - sentAt) / 1000));

  function verify(digits) {
    setTooShort(digits.length < SHORTEST_CODE);
    if (digits.length >= SHORTEST_CODE) attempt(() => verifyCode(email, digits));
  }

  function change(text) {
    const digits = text.replace(/\D/g, '');
    setCode(digits);
    setTooShort(false);
    // A code's length is a setting, so only one that arrives whole, by paste or autofill, goes by itself.
    if (digits.length - code.length >= SHORTEST_CODE) verify(digits);
  }

  async function resend() {
    if (!(await attempt(() => sendCode(email)))) return;
    setCode('');
    setSentAt(Date.now());
    toast('A new code is on its way.');
  }

  return (
    <WelcomeFrame title="Check your e-mail" text={`We sent a code to ${email}.`}>
      <TextField
        label="Code"
        value={code}
        onChange={change}
        error={tooShort ? 'Enter all the digits of the code.' : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => verify(code)}
        style={{ fontSize: 24, letterSpacing: 6 }}
      />
      {problem && <Banner kind="danger" text={problem} />}
      <Button main look="brand" label="Sign in" busy={busy} onPress={() => verify(code)} />
      <View className="-mx-4 flex-row flex-wrap justify-between">
        <Button look="plain" label="Change e-mail" onPress={onBack} />
        <Button
          look="plain"
          label={wait > 0 ? `Resend in ${wait} s` : 'Resend code'}
          disabled={wait > 0}
          onPress={resend}
        />
      </View>
    </WelcomeFrame>
  );
}
