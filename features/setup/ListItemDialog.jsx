import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { listItemSchemas } from '#rules/project';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/form/Field';
import { fillIn } from '@/components/form/fillIn';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { ask, toast } from '@/components/Prompts';
import { EQUIPMENT_KIND_LABELS, optionsOf } from '@/constants/labels';
import { kindNamedBy } from './equipmentKind';
import { LIST_WORDS } from './listWords';
import { useRemoveListItem, useSaveListItem } from './queries';

/** Adds an item to a site list or, given one, changes or removes it. */
export function ListItemDialog({ list, item, onClose }) {
  const words = LIST_WORDS[list];
  const [id] = useState(() => item?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(listItemSchemas[list]),
    defaultValues: { name: item?.name ?? '', kind: item?.kind ?? 'crane', code: item?.code ?? '' },
  });
  const [isKindChosen, setKindChosen] = useState(Boolean(item));
  const saving = useSaveListItem(list);
  const removing = useRemoveListItem(list);
  const retired = item?.active === false;
  const removal = item?.used ? 'Retire' : 'Delete';

  const { submit, failure, busy } = useSubmit(form, async (fields) => {
    await saving.mutateAsync({ id, ...fields });
    onClose();
  });

  function suggestKind(name) {
    if (list === 'equipment' && !isKindChosen)
      fillIn(form, { kind: kindNamedBy(name) ?? form.formState.defaultValues.kind });
  }

  async function remove() {
    const text = item.used
      ? 'It has been used, so it stays on those bookings and in their history. It can no longer be chosen.'
      : 'No booking has used it, so it goes for good.';
    if (!(await ask({ title: `${removal} ${item.name}?`, text, confirm: removal, danger: true }))) return;
    removing.mutate(id, {
      onSuccess(outcome) {
        onClose();
        toast(`${item.name} is ${outcome}.`);
      },
    });
  }

  return (
    <Dialog
      title={`${item ? 'Edit' : 'Add'} ${words.one}`}
      onClose={closeUnlessTyped(form.formState.isDirty, onClose)}
      footer={
        <>
          <FailureBanner error={failure ?? removing.error} />
          <Button main label={retired ? 'Bring back' : 'Save'} busy={busy} onPress={submit} />
          {item?.active && <Button label={removal} look="danger" busy={removing.isPending} onPress={remove} />}
        </>
      }
    >
      {retired && <Banner text="This is retired. Bring it back to let people choose it again." />}
      <Field
        as={TextField}
        form={form}
        name="name"
        label="Name"
        placeholder={words.example}
        autoFocus={!item}
        onChanged={suggestKind}
        onSubmitEditing={submit}
      />
      {list === 'equipment' && (
        <Field
          as={SelectField}
          form={form}
          name="kind"
          label="Type"
          options={optionsOf(EQUIPMENT_KIND_LABELS)}
          onChanged={() => setKindChosen(true)}
        />
      )}
      {list === 'features' && (
        <Field
          as={TextField}
          form={form}
          name="code"
          label="Code (optional)"
          placeholder="03 30 00"
          onSubmitEditing={submit}
        />
      )}
    </Dialog>
  );
}
