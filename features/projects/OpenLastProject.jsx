import { Redirect } from 'expo-router';
import { projectPath } from '@/utils/navigation';
import { useLastProjectId, useProjects } from './queries';

export function OpenLastProject() {
  const [lastId] = useLastProjectId();
  const stillMine = useProjects().data?.some((project) => project.id === lastId);
  return <Redirect href={stillMine ? projectPath(lastId) : '/projects'} />;
}
