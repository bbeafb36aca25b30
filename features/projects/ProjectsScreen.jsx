import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/shell/Page';
import { HeaderIconButton, SectionScreen } from '@/components/shell/SectionScreen';
import { useProjectCap } from '@/features/billing/useProjectCap';
import { TypeCodeDialog } from '@/features/team/joining/TypeCodeDialog';
import { useUser } from '@/store/UserScope';
import { countOf, dotted } from '@/utils/format';
import { InvitationCard } from './InvitationCard';
import { JoinRequestCard } from './JoinRequestCard';
import { ProjectCard } from './ProjectCard';
import { useMyInvitations, useMyJoinRequests, useProjects } from './queries';

export function ProjectsScreen() {
  const user = useUser();
  const projects = useProjects();
  const invitations = useMyInvitations().data ?? [];
  const joinRequests = useMyJoinRequests().data ?? [];
  const [typingCode, setTypingCode] = useState(false);
  const cap = useProjectCap();
  const insets = useSafeAreaInsets();

  const startProject = () => (cap.reached ? cap.promptUpgrade() : router.push('/projects/new'));
  const waysToStart = (
    <>
      <Button main label="New project" icon="add" onPress={startProject} />
      <Button label="Join with a code" icon="qr-code-outline" look="tint" onPress={() => setTypingCode(true)} />
    </>
  );
  const counts = dotted(
    projects.data?.length && countOf(projects.data.length, 'project'),
    invitations.length && countOf(invitations.length, 'invitation'),
  );

  return (
    <SectionScreen
      title="Projects"
      subtitle={counts || user.email}
      actions={<HeaderIconButton label="Profile" icon="person-outline" onPress={() => router.push('/profile')} />}
    >
      <Loaded query={projects}>
        {(list) => (
          <Page>
            {invitations.map((invitation) => (
              <InvitationCard key={invitation.id} invitation={invitation} />
            ))}
            {joinRequests.map((joinRequest) => (
              <JoinRequestCard key={joinRequest.id} joinRequest={joinRequest} />
            ))}
            {list.map((project) => (
              <ProjectCard key={project.id} project={project} />
            ))}
            {list.length + invitations.length + joinRequests.length > 0 ? (
              waysToStart
            ) : (
              <EmptyState
                icon="business-outline"
                title="Create your first project"
                text={`A project is one site and its board. To join someone else's, use its code or ask them to invite ${user.email}.`}
              >
                {waysToStart}
              </EmptyState>
            )}
            <View style={{ height: insets.bottom }} />
          </Page>
        )}
      </Loaded>
      {typingCode && <TypeCodeDialog onEntered={router.push} onClose={() => setTypingCode(false)} />}
    </SectionScreen>
  );
}
