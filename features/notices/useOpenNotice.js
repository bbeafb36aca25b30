import { router, usePathname } from 'expo-router';
import { z } from 'zod';
import { useProjects } from '@/features/projects/queries';
import { useEnterProject } from '@/features/shell/useEnterProject';
import { useUser } from '@/store/UserScope';
import { projectPath } from '@/utils/navigation';
import { useMarkRead } from './queries';

/** A push's data comes from outside the app, and goes into an address. */
export const linkSchema = z.object({
  notice_id: z.string().regex(/^\d{1,15}$/),
  project_id: z.guid(),
  opens: z.string(),
  request_id: z.guid().optional(),
  date: z.iso.date().optional(),
});

function screenOf({ opens, request_id, date }) {
  if (opens === 'approvals' || opens === 'join-requests') return opens;
  if (request_id) return `requests/${request_id}`;
  return date ? `calendar?date=${date}&view=day` : 'calendar';
}

/** Gives the function that takes a notice's link, marks the notice read, and opens what it is about. */
export function useOpenNotice() {
  const user = useUser();
  const projects = useProjects().data;
  const pathname = usePathname();
  const enterProject = useEnterProject();
  const markRead = useMarkRead();
  return (link) => {
    const id = Number(link.notice_id);
    markRead.mutate({ first: id, last: id });
    const isOwner = projects?.some((project) => project.id === link.project_id && project.owner_id === user.id);
    if (link.opens === 'plan' && isOwner) return router.navigate('/billing');
    // Inside its own project nothing is closed on the way, so a half-filled form is still there on going back.
    if (pathname.startsWith(projectPath(link.project_id, '')))
      return router.navigate(projectPath(link.project_id, screenOf(link)));
    enterProject(link.project_id, screenOf(link));
  };
}
