import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { askingSchema } from '#rules/team';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { useLeaveGuard } from '@/components/form/useLeaveGuard';
import { useSubmit } from '@/components/form/useSubmit';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { sentenceFor } from '@/constants/refusals';
import { useProfile, useSaveProfile } from '@/features/account/queries';
import { useEnterProject } from '@/features/shell/useEnterProject';
import { leaveToProjects } from '@/utils/navigation';
import { readJoinCode } from './joinCode';
import { useAskToJoin, useCodeLookUp } from './queries';
import { TypeCodeDialog } from './TypeCodeDialog';

const FRAME = { form: true, title: 'Join a project', backTo: '/projects' };
const resolver = zodResolver(askingSchema);

function AskForm({ code, projectName }) {
  const knownName = useProfile().data.display_name;
  const form = useForm({ resolver, defaultValues: { display_name: knownName, company: '' } });
  const savingProfile = useSaveProfile();
  const asking = useAskToJoin(code);
  const markSaved = useLeaveGuard(form.formState.isDirty);

  const { submit, failure, busy } = useSubmit(form, async ({ display_name, company }) => {
    if (display_name !== knownName) await savingProfile.mutateAsync({ display_name });
    await asking.mutateAsync(company);
    markSaved();
    leaveToProjects();
  });

  return (
    <TaskScreen
      {...FRAME}
      footer={
        <>
          <FailureBanner error={failure} />
          <Button main label="Ask to join" busy={busy} onPress={submit} />
        </>
      }
    >
      <Page>
        <View className="-my-4">
          <EmptyState
            icon="business-outline"
            title={projectName}
            text="Its admins see your name, company and e-mail address, and let you in."
          />
        </View>
        <Field as={TextField} form={form} name="display_name" label="Your name" autoCapitalize="words" />
        <Field
          as={TextField}
          form={form}
          name="company"
          label="Your company"
          autoComplete="organization"
          autoCapitalize="words"
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
      </Page>
    </TaskScreen>
  );
}

function WrongCode({ typed }) {
  const [typing, setTyping] = useState(false);
  return (
    <EmptyState icon="qr-code-outline" title="Check the code" text={sentenceFor({ key: 'wrong_join_code' })}>
      <Button label="Type the code" onPress={() => setTyping(true)} />
      {typing && <TypeCodeDialog typed={typed} onEntered={router.replace} onClose={() => setTyping(false)} />}
    </EmptyState>
  );
}

export function JoinScreen() {
  const enterProject = useEnterProject();
  const typed = useLocalSearchParams().code;
  const code = readJoinCode(typed);
  const lookUp = useCodeLookUp(code);
  const found = lookUp.data;
  if (found && !found.project_id) return <AskForm code={code} projectName={found.project_name} />;

  return (
    <TaskScreen {...FRAME}>
      <Loaded query={lookUp}>
        {() =>
          found ? (
            <EmptyState icon="checkmark" title={found.project_name} text="You are already on this project.">
              <Button main label="Open the calendar" onPress={() => enterProject(found.project_id)} />
            </EmptyState>
          ) : (
            <WrongCode typed={typed} />
          )
        }
      </Loaded>
    </TaskScreen>
  );
}
