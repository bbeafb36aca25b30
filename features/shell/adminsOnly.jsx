import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';

/** Shows a screen to admins alone. One who is demoted with it open keeps what they typed, and the server refuses it. */
export function adminsOnly(Screen) {
  return function AdminsOnly() {
    const project = useProject();
    const [wasAdmin] = useState(project.role === 'admin');
    if (wasAdmin || project.role === 'admin') return <Screen />;
    return (
      <TaskScreen title="Admins only" backTo={projectPath(project.id)}>
        <EmptyState
          icon="lock-closed-outline"
          title="This is for the project's admins"
          text="Ask one of them if something here needs changing."
        />
      </TaskScreen>
    );
  };
}
