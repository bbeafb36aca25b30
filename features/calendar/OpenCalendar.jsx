import { Redirect } from 'expo-router';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';

export function OpenCalendar() {
  return <Redirect href={projectPath(useProject().id)} />;
}
