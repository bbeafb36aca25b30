import { SelectField } from '@/components/form/SelectField';
import { ROLE_LABELS, optionsOf } from '@/constants/labels';

export function RoleField(field) {
  return (
    <SelectField
      label="Role"
      options={optionsOf(ROLE_LABELS)}
      hint="Members book. Admins also approve and set up."
      {...field}
    />
  );
}
