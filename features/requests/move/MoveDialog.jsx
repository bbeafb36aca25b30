import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { SLOT_FIELDS } from '#rules/request';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { requestResolver, valuesOf } from '../form/formValues';
import { SlotFields } from '../form/SlotFields';
import { nameOfRequest } from '../requestWrites';
import { useMove } from './useMove';

/** All that a drag does, and a change of length too, with no gesture. */
export function MoveDialog({ request, onClose }) {
  const project = useProject();
  const move = useMove();
  // The copy that it opened with, so that the server can tell if someone else has moved it since.
  const [original] = useState(request);
  const form = useForm({
    resolver: requestResolver(project, original),
    context: useSite(),
    defaultValues: valuesOf(original, project),
  });
  const { submit, busy } = useSubmit(form, async (fields) => {
    if (await move(original, Object.fromEntries(SLOT_FIELDS.map((field) => [field, fields[field]])))) onClose();
  });

  return (
    <Dialog
      tall
      title={`Move ${nameOfRequest(original)}`}
      onClose={closeUnlessTyped(form.formState.isDirty, onClose)}
      footer={<Button main label="Move booking" busy={busy} disabled={!form.formState.isDirty} onPress={submit} />}
    >
      <ScrollView>
        <SlotFields form={form} original={original} />
      </ScrollView>
    </Dialog>
  );
}
