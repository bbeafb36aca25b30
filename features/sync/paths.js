import { projectPath } from '@/utils/navigation';

/** Sync also opens outside any project, for work that is left over from one that the person is no longer on. */
export const syncPath = (project) => (project ? projectPath(project.id, 'sync') : '/sync');

export const versionsPath = (item) => projectPath(item.projectId, `versions/${item.id}`);
