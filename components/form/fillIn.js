/** Sets some of a form's values as if they had been typed, and looks again at whatever was marked as wrong. */
export function fillIn(form, values) {
  for (const [name, value] of Object.entries(values)) form.setValue(name, value, { shouldDirty: true });
  if (form.formState.isSubmitted) form.trigger();
}
