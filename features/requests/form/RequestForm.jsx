import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { isReadOnly } from '#rules/project';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useProject } from '@/store/project';
import { requestResolver } from './formValues';
import { ReapprovalNote } from './ReapprovalNote';
import { RequestFields } from './RequestFields';

/** The form for a new request or, given the `original`, an edit. `onSave` gives the request, which `onSaved` then gets. */
export function RequestForm({ title, action, backTo, defaultValues, original, onSave, onSaved }) {
  const project = useProject();
  // What was typed is read in the zone and the units that it was typed in.
  const [resolver] = useState(() => requestResolver(project, original));
  const form = useForm({ resolver, defaultValues });
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const lock = isReadOnly(project) && { key: project.archived ? 'archived' : 'plan_expired' };

  const { submit, failure, busy } = useSubmit(form, async (fields) => {
    const request = await onSave(fields);
    markSaved();
    onSaved(request);
  });

  return (
    <TaskScreen
      form
      title={title}
      backTo={backTo}
      footer={
        <>
          {Object.keys(form.formState.errors).length > 0 && (
            <Banner kind="danger" text="Check what is marked in red above." />
          )}
          <FailureBanner error={lock || failure} />
          {original && <ReapprovalNote form={form} original={original} />}
          <Button main label={action} busy={busy} disabled={Boolean(lock)} onPress={submit} />
        </>
      }
    >
      <Page flush>
        <RequestFields form={form} original={original} />
      </Page>
    </TaskScreen>
  );
}
