import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { isReadOnly } from '#rules/project';
import { planSeries } from '#rules/series';
import { Banner, FailureBanner } from '@/components/Banner';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useSaveAndApprove } from '@/features/approvals/useSaveAndApprove';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { DraftNotice } from './DraftNotice';
import { requestResolver } from './formValues';
import { RequestFields } from './RequestFields';
import { SaveButtons } from './SaveButtons';
import { ConflictReminder } from './SlotWarnings';
import { useDraft } from './useDraft';
import { useRecents } from './useRecents';

/**
 * The form for a new request or, given the `original`, an edit. `opening` is what it starts from, as in openings.js.
 * `onSave` gets the fields, each date's span for a repeat, and any earlier tries at Save and approve. It gives the
 * request, which `onSaved` then gets.
 */
export function RequestForm({ title, action, backTo, opening, original, onSave, onSaved }) {
  const project = useProject();
  // What was typed is read in the zone and the units that it was typed in.
  const [{ typedIn, values: defaults, origin, note, likelyDates }] = useState({ ...opening, typedIn: project });
  const form = useForm({ resolver: requestResolver(typedIn, original), context: useSite(), defaultValues: defaults });
  const { isDirty, errors } = form.formState;
  const draft = useDraft(form, { defaults, original, origin, units: typedIn.units });
  const markSaved = useLeaveGuard(isDirty, draft.finish);
  const [, addRecent] = useRecents();
  const { saveAndApprove, earlierTries, dialog } = useSaveAndApprove(draft);
  const way = useRef(null);
  const lock = isReadOnly(project) && { key: project.archived ? 'archived' : 'plan_expired' };

  const { submit, failure, busy } = useSubmit(form, async (fields) => {
    const values = form.getValues();
    const spans = values.repeat && planSeries(values, values.repeat, typedIn.time_zone).booked;
    const request = await (way.current === 'approve'
      ? saveAndApprove(original ?? null, fields)
      : onSave(fields, spans, earlierTries()));
    await draft.finish();
    if (!original) addRecent(request);
    markSaved();
    onSaved(request);
  });

  function save(chosenWay) {
    if (way.current) return;
    way.current = chosenWay;
    submit().finally(() => (way.current = null));
  }

  return (
    <TaskScreen
      form
      title={title}
      backTo={backTo}
      footer={
        <>
          {Object.keys(errors).length > 0 && <Banner kind="danger" text="Check what is marked in red above." />}
          <FailureBanner error={lock || failure} />
          <ConflictReminder form={form} original={original} />
          <SaveButtons
            form={form}
            original={original}
            label={action}
            busy={busy && way.current}
            disabled={Boolean(lock)}
            onSave={save}
          />
        </>
      }
    >
      <Page flush>
        <DraftNotice draft={draft} typed={isDirty} />
        {note && !draft.resumed && <Banner text={note} className="mx-4 mt-4" />}
        <RequestFields form={form} original={original} units={typedIn.units} likelyDates={likelyDates} />
      </Page>
      {dialog}
    </TaskScreen>
  );
}
