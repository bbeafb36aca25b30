import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { joinPath, typedCodeSchema } from './joinCode';

const resolver = zodResolver(typedCodeSchema);

/** Takes a join code by hand. `onEntered` gets the route that it leads to. */
export function TypeCodeDialog({ typed = '', onEntered, onClose }) {
  const form = useForm({ resolver, defaultValues: { code: typed } });
  const submit = form.handleSubmit(({ code }) => {
    onClose();
    onEntered(`/${joinPath(code)}`);
  });
  return (
    <Dialog title="Join with a code" onClose={onClose} footer={<Button main label="Continue" onPress={submit} />}>
      <Field
        as={TextField}
        form={form}
        name="code"
        label="Join code"
        placeholder="7KQ2M-X94TD"
        hint="It is under the QR code on the site's poster."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
