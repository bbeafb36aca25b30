import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { newProjectSchema } from '#rules/project';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { TextRow } from '@/components/form/TextRow';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useProjectCap } from '@/features/billing/useProjectCap';
import { ProjectFields } from '@/features/setup/ProjectFields';
import { defaultsForDevice } from '@/features/setup/timeZones';
import { useEnterProject } from '@/features/shell/useEnterProject';
import { useCreateProject } from './queries';

const resolver = zodResolver(newProjectSchema);

export function NewProjectScreen() {
  const enterProject = useEnterProject();
  // One id for every try, so that a retry after a lost answer makes no second project.
  const [id] = useState(() => randomUUID());
  const [defaultValues] = useState(() => ({
    name: '',
    company: '',
    work_start: '06:00',
    work_end: '18:00',
    ...defaultsForDevice(),
  }));
  const form = useForm({ resolver, defaultValues });
  const creating = useCreateProject();
  const { promptUpgrade } = useProjectCap();
  const markSaved = useLeaveGuard(form.formState.isDirty);

  const { submit, failure, busy } = useSubmit(form, async (values) => {
    await creating.mutateAsync(
      { id, ...values },
      { onError: (error) => error.key === 'project_cap' && promptUpgrade() },
    );
    markSaved();
    enterProject(id, 'site-setup');
  });

  return (
    <TaskScreen
      form
      title="New project"
      backTo="/projects"
      footer={
        <>
          <FailureBanner error={failure} />
          <Button main label="Create project" busy={busy} onPress={submit} />
        </>
      }
    >
      <Page flush>
        <ProjectFields form={form}>
          <Field
            as={TextRow}
            form={form}
            name="company"
            icon="business-outline"
            label="Your company"
            autoCapitalize="words"
          />
        </ProjectFields>
      </Page>
    </TaskScreen>
  );
}
