import { router } from 'expo-router';
import { useState } from 'react';
import { isReadOnly } from '#rules/project';
import { FailureBanner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ask, toast } from '@/components/Prompts';
import { Row } from '@/components/Row';
import { useLeaveProject } from '@/features/projects/useLeaveProject';
import { useProject } from '@/store/project';
import { countOf } from '@/utils/format';
import { MemberDialog } from './MemberDialog';
import { useRemoveMember } from './queries';

/** What the signed-in person may do about someone's place on the project, or about their own. */
export function PersonActions({ person, isMe, comingCount }) {
  const project = useProject();
  const removing = useRemoveMember();
  const leave = useLeaveProject();
  const [editing, setEditing] = useState(false);
  const isAdmin = project.role === 'admin';
  const canGo = person.user_id !== project.owner_id;

  async function remove() {
    const left = comingCount
      ? ` Their ${countOf(comingCount, 'coming booking stays', 'coming bookings stay')} on the board, listed here for you to assign or void.`
      : '';
    const question = {
      title: `Remove ${person.display_name}?`,
      text: `They lose this project and its notices at once. Their name stays on its history.${left}`,
      confirm: 'Remove',
      danger: true,
    };
    if (await ask(question)) removing.mutate(person.user_id, { onSuccess: () => toast('Removed.') });
  }

  async function leaveThisProject() {
    if (await leave(project)) router.replace('/projects');
  }

  const rows = [
    isMe && { icon: 'person-outline', label: 'Your name and phone', onPress: () => router.push('/profile') },
    isAdmin &&
      !isReadOnly(project) && {
        icon: 'create-outline',
        label: 'Role, company and equipment',
        onPress: () => setEditing(true),
      },
    canGo && isMe && { icon: 'exit-outline', label: 'Leave this project', tone: 'danger', onPress: leaveThisProject },
    canGo &&
      !isMe &&
      isAdmin && { icon: 'person-remove-outline', label: 'Remove from project', tone: 'danger', onPress: remove },
  ].filter(Boolean);

  return (
    <>
      {rows.length > 0 && !person.removed_at && (
        <RowGroup>
          {rows.map((row) => (
            <Row key={row.label} {...row} />
          ))}
        </RowGroup>
      )}
      <FailureBanner error={removing.error} />
      {editing && <MemberDialog person={person} onClose={() => setEditing(false)} />}
    </>
  );
}
