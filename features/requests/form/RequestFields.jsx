import { useWatch } from 'react-hook-form';
import { unitLabel } from '#rules/units';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { TextRow } from '@/components/form/TextRow';
import { REQUEST_FIELD_ICONS, REQUEST_FIELD_LABELS } from '@/constants/labels';
import { RepeatRow } from '@/features/series/RepeatRow';
import { CompanyField } from '@/features/team/companies/CompanyField';
import { EscortRow } from './EscortRow';
import { ListRow } from './ListRow';
import { RecentText } from './RecentText';
import { SlotFields } from './SlotFields';
import { TypeChoice } from './TypeChoice';
import { useOnlyCrane } from './useOnlyCrane';

const TITLE_EXAMPLES = { delivery: 'Drywall, level 4', crane: 'Rooftop unit 2', concrete: 'Level 9 deck pour' };

export function RequestFields({ form, original, units, likelyDates }) {
  const type = useWatch({ control: form.control, name: 'type' });
  const takeOnlyCrane = useOnlyCrane(form);
  const row = (name) => ({ form, name, label: REQUEST_FIELD_LABELS[name], icon: REQUEST_FIELD_ICONS[name] });

  return (
    <>
      <Field as={TypeChoice} form={form} name="type" onChanged={original ? undefined : takeOnlyCrane} />
      <Field
        as={TextField}
        form={form}
        name="title"
        label="Title"
        placeholder={TITLE_EXAMPLES[type]}
        className="px-4 pb-1 pt-3"
      />
      <RecentText form={form} name="title" />
      <SlotFields form={form} original={original} likelyDates={likelyDates} />
      {!original && <RepeatRow form={form} />}
      {type === 'crane' && (
        <>
          <Field as={TextRow} {...row('load_description')} />
          <Field as={TextRow} {...row('load_kg')} inputMode="decimal" unit={unitLabel('weight', units)} />
        </>
      )}
      {type === 'concrete' && (
        <>
          <Field as={TextRow} {...row('mix_design')} />
          <RecentText form={form} name="mix_design" />
          <Field as={TextRow} {...row('volume_m3')} inputMode="decimal" unit={unitLabel('volume', units)} />
        </>
      )}
      <Field as={CompanyField} row {...row('company')} otherwise={<RecentText form={form} name="company" />} />
      <EscortRow form={form} original={original} />
      <ListRow form={form} name="feature_id" original={original} none="None" />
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
