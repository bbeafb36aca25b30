import { useWatch } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { PickerRow } from '@/components/form/PickerRow';
import { REQUEST_FIELD_ICONS, REQUEST_FIELD_LABELS } from '@/constants/labels';
import { choicesFrom, useSite } from '@/features/setup/site';
import { recentFirst } from './recents';
import { useRecents } from './useRecents';

const LISTS = { gate_id: 'gates', equipment_ids: 'equipment', feature_id: 'features' };

/** The row for a field that names items of one of the site's lists. */
export function ListRow({ form, name, original, ...picker }) {
  const site = useSite();
  const [recents] = useRecents();
  const chosen = [useWatch({ control: form.control, name })].flat().filter(Boolean);
  // An item that was deleted while it was chosen stays in the list, or it could never be taken off.
  const deleted = chosen.filter((id) => !site.itemOf(id)).map((value) => ({ value, label: '(deleted)' }));
  const choices = choicesFrom(site[LISTS[name]], [original?.[name], chosen].flat());
  return (
    <Field
      as={PickerRow}
      form={form}
      name={name}
      label={REQUEST_FIELD_LABELS[name]}
      icon={REQUEST_FIELD_ICONS[name]}
      options={[...deleted, ...recentFirst(choices, recents[name])]}
      emptyText="An admin adds these under Site setup."
      {...picker}
    />
  );
}
