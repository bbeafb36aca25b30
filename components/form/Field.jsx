import { useController } from 'react-hook-form';

/** Ties an input that takes `value`, `onChange` and `error` to a form. `onChanged` gets the new value and the old. */
export function Field({ as: Input, form, name, onChanged, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  function change(value) {
    const before = field.value;
    field.onChange(value);
    onChanged?.(value, before);
  }
  return <Input ref={field.ref} value={field.value} onChange={change} error={fieldState.error?.message} {...props} />;
}
