import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { projectSchema } from '#rules/project';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { toast } from '@/components/Prompts';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { goBack, projectPath } from '@/utils/navigation';
import { ProjectFields } from './ProjectFields';
import { useUpdateProject } from './queries';

const resolver = zodResolver(projectSchema);

export const ProjectDetailsScreen = adminsOnly(function ProjectDetails() {
  const [opened] = useState(useProject());
  const form = useForm({ resolver, defaultValues: opened });
  const updating = useUpdateProject();
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const backTo = projectPath(opened.id, 'site-setup');

  const { submit, failure, busy } = useSubmit(form, async (values) => {
    // Only what was changed here, so that another admin's change meanwhile stands.
    await updating.mutateAsync(
      Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== opened[name])),
    );
    markSaved();
    toast('Saved.');
    goBack(backTo);
  });

  return (
    <TaskScreen
      form
      title="Project details"
      backTo={backTo}
      footer={
        <>
          <FailureBanner error={failure} />
          <Button main label="Save" busy={busy} onPress={submit} />
        </>
      }
    >
      <Page flush>
        <ProjectFields form={form} />
      </Page>
    </TaskScreen>
  );
});
