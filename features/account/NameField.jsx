import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';

export function NameField(props) {
  return (
    <Field as={TextField} name="display_name" label="Your name" autoComplete="name" autoCapitalize="words" {...props} />
  );
}
