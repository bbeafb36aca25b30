import { Field } from '@/components/form/Field';
import { PickerRow } from '@/components/form/PickerRow';
import { TextField } from '@/components/form/TextField';
import { TimeRow } from '@/components/form/TimeRow';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { UNIT_SYSTEM_LABELS, optionsOf } from '@/constants/labels';
import { zoneOptions } from './timeZones';

/** A project's settings, for making one and for changing it. */
export function ProjectFields({ form, children }) {
  const [zone, start, end] = form.watch(['time_zone', 'work_start', 'work_end']);
  return (
    <>
      <Field
        as={TextField}
        form={form}
        name="name"
        label="Project name"
        placeholder="Riverside Tower"
        autoCapitalize="words"
        className="p-4"
      />
      {children}
      <Field
        as={PickerRow}
        form={form}
        name="time_zone"
        icon="globe-outline"
        label="Time zone"
        searchLabel="City, country or zone"
        hint="Everyone sees the board in this zone."
        options={zoneOptions(zone)}
      />
      <Field as={TimeRow} form={form} name="work_start" icon="sunny-outline" label="Work starts" />
      <Field
        as={TimeRow}
        form={form}
        name="work_end"
        icon="moon-outline"
        label="Work ends"
        hint={end && end < start ? 'A night shift: work ends the next day.' : undefined}
      />
      <Row icon="barbell-outline" label="Units">
        <Field
          as={Segmented}
          form={form}
          name="units"
          label="Units"
          options={optionsOf(UNIT_SYSTEM_LABELS)}
          className="my-2 ml-auto shrink"
        />
      </Row>
    </>
  );
}
