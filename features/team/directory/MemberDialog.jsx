import { zodResolver } from '@hookform/resolvers/zod';
import { View } from 'react-native';
import { useForm } from 'react-hook-form';
import { memberSchema } from '#rules/team';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/form/Field';
import { PickerRow } from '@/components/form/PickerRow';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { toast } from '@/components/Prompts';
import { choicesFrom, useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { CompanyField } from '../companies/CompanyField';
import { RoleField } from '../RoleField';
import { useUpdateMember } from './queries';

const resolver = zodResolver(memberSchema);

/** Sets a person's role, company and equipment. */
export function MemberDialog({ person, onClose }) {
  const isOwner = useProject().owner_id === person.user_id;
  const { equipment } = useSite();
  const form = useForm({
    resolver,
    defaultValues: { role: person.role, company: person.company ?? '', operator_of: person.operator_of },
  });
  const { isDirty, defaultValues: opened } = form.formState;
  const updating = useUpdateMember(person.user_id);

  const { submit, failure, busy } = useSubmit(form, async (values) => {
    // Only what was changed here, so that another admin's change meanwhile stands.
    const changed = Object.entries(values).filter(([name, value]) => String(value ?? '') !== String(opened[name]));
    await updating.mutateAsync(Object.fromEntries(changed));
    onClose();
    toast('Saved.');
  });

  return (
    <Dialog
      title={person.display_name}
      onClose={closeUnlessTyped(isDirty, onClose)}
      footer={
        <>
          <FailureBanner error={failure} />
          <Button main label="Save" busy={busy} onPress={submit} />
        </>
      }
    >
      <Field as={CompanyField} form={form} name="company" label="Company" />
      {!isOwner && <Field as={RoleField} form={form} name="role" />}
      <View className="-mx-4 border-t border-line">
        <Field
          as={PickerRow}
          form={form}
          name="operator_of"
          icon="construct-outline"
          label="Operates"
          placeholder="Nothing"
          hint="Operators hear of each booking that needs their equipment."
          emptyText="Add equipment under Site setup first."
          options={choicesFrom(equipment, opened.operator_of)}
          multiple
        />
      </View>
    </Dialog>
  );
}
