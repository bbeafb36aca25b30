import { Redirect, useLocalSearchParams } from 'expo-router';
import { projectPath } from '@/utils/navigation';

/**
 * A step between two projects. To the router every project is the same route, so going straight from one to
 * another would change the address and go on showing the first.
 */
export function EnterProject() {
  const { project, to } = useLocalSearchParams();
  return <Redirect href={project ? projectPath(project, to) : '/'} />;
}
