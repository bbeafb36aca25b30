import { useRef, useState } from 'react';
import { sentenceFor } from '@/constants/refusals';

/**
 * Submits a form once at a time. A refusal that names one of its fields shows beside that field;
 * any other comes back as `failure`.
 */
export function useSubmit(form, save) {
  const [failure, setFailure] = useState(null);
  // A ref, because a gloved double tap lands before the next render.
  const saving = useRef(false);

  const checkAndSave = form.handleSubmit(async (values) => {
    setFailure(null);
    try {
      await save(values);
    } catch (error) {
      if (error.details?.field in form.getValues()) form.setError(error.details.field, { message: sentenceFor(error) });
      else setFailure(error);
    }
  });

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    await checkAndSave().finally(() => (saving.current = false));
  }

  return { submit, failure, busy: form.formState.isSubmitting };
}
