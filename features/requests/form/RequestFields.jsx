import { useWatch } from 'react-hook-form';
import { unitLabel } from '#rules/units';
import { Field } from '@/components/form/Field';
import { PickerRow } from '@/components/form/PickerRow';
import { TextField } from '@/components/form/TextField';
import { TextRow } from '@/components/form/TextRow';
import { REQUEST_FIELD_ICONS, REQUEST_FIELD_LABELS } from '@/constants/labels';
import { choicesFrom, useSite } from '@/features/setup/site';
import { PersonRow } from '@/features/team/PeoplePicker';
import { useProject } from '@/store/project';
import { SlotWarnings } from './SlotWarnings';
import { TypeChoice } from './TypeChoice';
import { WhenRows } from './WhenRows';

const TITLE_EXAMPLES = { delivery: 'Drywall, level 4', crane: 'Rooftop unit 2', concrete: 'Level 9 deck pour' };

export function RequestFields({ form, original }) {
  const { units } = useProject();
  const site = useSite();
  const type = useWatch({ control: form.control, name: 'type' });

  const row = (name) => ({ form, name, label: REQUEST_FIELD_LABELS[name], icon: REQUEST_FIELD_ICONS[name] });
  const listRow = (name, list) => ({
    ...row(name),
    options: choicesFrom(site[list], [original?.[name], form.getValues(name)].flat()),
    emptyText: 'An admin adds these under Site setup.',
  });

  return (
    <>
      <Field as={TypeChoice} form={form} name="type" />
      <Field
        as={TextField}
        form={form}
        name="title"
        label="Title"
        placeholder={TITLE_EXAMPLES[type]}
        className="px-4 pb-2 pt-3"
      />
      <WhenRows form={form} />
      <Field as={PickerRow} {...listRow('gate_id', 'gates')} none="No gate" />
      <Field as={PickerRow} {...listRow('equipment_ids', 'equipment')} multiple />
      <SlotWarnings form={form} original={original} />
      {type === 'crane' && (
        <>
          <Field as={TextRow} {...row('load_description')} />
          <Field as={TextRow} {...row('load_kg')} inputMode="decimal" unit={unitLabel('weight', units)} />
        </>
      )}
      {type === 'concrete' && (
        <>
          <Field as={TextRow} {...row('mix_design')} />
          <Field as={TextRow} {...row('volume_m3')} inputMode="decimal" unit={unitLabel('volume', units)} />
        </>
      )}
      <Field as={TextRow} {...row('company')} autoCapitalize="words" />
      <Field as={PersonRow} {...row('escort_id')} none="No escort" />
      <Field as={PickerRow} {...listRow('feature_id', 'features')} none="None" />
      <Field
        as={TextField}
        form={form}
        name="notes"
        label="Notes"
        multiline
        placeholder="Truck size, driver's number, where it goes"
        className="px-4 pt-4"
      />
    </>
  );
}
