import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useProjects } from '@/features/projects/queries';
import { OpenProject } from '@/features/shell/ProjectLayout';
import { useLeaveLockedWall } from './LockedWall';
import { useLockFromOtherTabs, useWallLock } from './useWallLock';

function Locked({ projectId }) {
  const projects = useProjects().data;
  const project = projects?.find(({ id }) => id === projectId);
  const leave = useLeaveLockedWall();
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);

  if (project) return <OpenProject project={project} />;
  return (
    <EmptyState
      icon="tv-outline"
      title={projects ? 'This login is no longer on the project' : 'Opening the wall board'}
      text={
        projects ? 'Sign in as someone who is, to show its wall board.' : 'It will show as soon as there is a signal.'
      }
    >
      <Button label="Sign out to leave" look="soft" onPress={leave} />
    </EmptyState>
  );
}

/** A locked wall board is drawn in the navigator's place, so no address, link or back button has a screen to reach. */
export function WallGuard({ children }) {
  const [projectId] = useWallLock();
  useLockFromOtherTabs();
  return projectId ? <Locked projectId={projectId} /> : children;
}
