import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { metNewerCopy } from '@/store/outbox/dependencies';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { versionsPath } from './paths';
import { useOfflineWindow } from './useOfflineWindow';

/** Asks once which version to keep, from the calendar or the request itself, so that it breaks into no other work. */
function useVersionQuestion() {
  const { id } = useProject();
  const path = usePathname();
  const [asked] = useState(() => new Set());
  const undecided = useOutboxItems((item) => item.projectId === id && metNewerCopy(item));

  useEffect(() => {
    for (const item of undecided) if (path === versionsPath(item)) asked.add(item.id);
    const isInView = (item) => [projectPath(id), projectPath(id, `requests/${item.requestId}`)].includes(path);
    const next = undecided.find((item) => !asked.has(item.id) && isInView(item));
    if (!next) return;
    asked.add(next.id);
    router.push(versionsPath(next));
  }, [undecided, asked, id, path]);
}

/** What an open project does in the background to be ready for no signal, and to come back from it. */
export function ProjectSync() {
  useOfflineWindow();
  useVersionQuestion();
  return null;
}
