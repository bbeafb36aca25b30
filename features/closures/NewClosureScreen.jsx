import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { resolveClosureSpan } from '#rules/closure';
import { isDate } from '#rules/time';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipStrip } from '@/components/ChipStrip';
import { DateRow } from '@/components/form/DateRow';
import { Field } from '@/components/form/Field';
import { fillIn } from '@/components/form/fillIn';
import { PickerRow } from '@/components/form/PickerRow';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { TimeRow } from '@/components/form/TimeRow';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { SiteTimeNote } from '@/features/requests/form/SiteTimeNote';
import { choicesFrom, useSite } from '@/features/setup/site';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { goBack, projectPath } from '@/utils/navigation';
import { WHOLE_SITE, closedBy, closureResolver, likelyClosure } from './closureValues';
import { useCreateClosure } from './queries';
import { RequestsHit } from './RequestsHit';

const USUAL_REASONS = ['High wind', 'Service', 'Holiday', 'Inspection', 'Road works'];

function SpanRows({ form, allDay }) {
  // A problem is shown on one row, but any of them can mend it.
  const recheck = () => fillIn(form, {});
  const keepLastDateUp = (first) =>
    fillIn(form, isDate(first) && first > form.getValues('lastDate') ? { lastDate: first } : {});
  return (
    <>
      <Field as={SwitchRow} form={form} name="allDay" icon="sunny-outline" label="All day" onChanged={recheck} />
      <Field as={DateRow} form={form} name="firstDate" label="First day" onChanged={keepLastDateUp} />
      {!allDay && <Field as={TimeRow} form={form} name="start" label="Closes at" onChanged={recheck} />}
      <Field as={DateRow} form={form} name="lastDate" label="Last day" onChanged={recheck} />
      {!allDay && <Field as={TimeRow} form={form} name="end" icon="flag-outline" label="Reopens at" />}
    </>
  );
}

export const NewClosureScreen = adminsOnly(function NewClosure() {
  const project = useProject();
  const site = useSite();
  const zone = project.time_zone;
  const [defaultValues] = useState(() => likelyClosure(project, Date.now()));
  const form = useForm({ resolver: closureResolver, context: { site, zone }, defaultValues });
  const values = useWatch({ control: form.control });
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const creating = useCreateClosure();
  // The same closure keeps its id from try to try, in case a try that got no answer had landed.
  const [ids] = useState({});
  const backTo = projectPath(project.id, 'closures');
  const closed = closedBy(values.what, site);
  const span = resolveClosureSpan(values, zone);

  const { submit, failure, busy } = useSubmit(form, async (fields) => {
    const id = (ids[JSON.stringify(fields)] ??= randomUUID());
    await creating.mutateAsync({ id, ...fields });
    markSaved();
    goBack(backTo);
  });

  return (
    <TaskScreen
      form
      title="New closure"
      backTo={backTo}
      footer={
        <>
          {Object.keys(form.formState.errors).length > 0 && (
            <Banner kind="danger" text="Check what is marked in red above." />
          )}
          <FailureBanner error={failure} />
          <Button main label="Save closure" busy={busy} onPress={submit} />
        </>
      }
    >
      <Page flush>
        <Field
          as={PickerRow}
          form={form}
          name="what"
          icon="remove-circle-outline"
          label="What is closed"
          options={[{ value: WHOLE_SITE, label: 'Whole site' }, ...choicesFrom([...site.gates, ...site.equipment])]}
        />
        <Field as={TextField} form={form} name="reason" label="Reason" className="px-4 pt-3" />
        <ChipStrip label="Usual reasons">
          {USUAL_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              chosen={reason === values.reason}
              onPress={() => fillIn(form, { reason })}
            />
          ))}
        </ChipStrip>
        <SiteTimeNote date={values.firstDate} />
        <SpanRows form={form} allDay={values.allDay} />
        <View className="gap-3 p-4">
          <Text size="small" tone="textSoft">
            A closure voids nothing. The bookings it hits are marked as in conflict, and their people are told.
          </Text>
          {closed && !span.problem && <RequestsHit closure={{ ...closed, ...span }} />}
        </View>
      </Page>
    </TaskScreen>
  );
});
