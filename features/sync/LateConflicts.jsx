import { useIsFetching, useQueries } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { holdsSlot } from '#rules/conflicts';
import { closuresQuery } from '@/features/closures/queries';
import { dayQuery, useRequest } from '@/features/requests/queries';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { datesTouchedBy, useConflicts } from '@/features/requests/useConflicts';
import { lateLandingsKey } from '@/store/outbox/lateLandings';
import { useProject } from '@/store/project';
import { projectKey } from '@/store/queries';
import { useRemembered } from '@/store/useRemembered';
import { projectPath } from '@/utils/navigation';
import { Strip } from './Strip';

function Settled({ onDone }) {
  useEffect(() => {
    onDone();
  }, [onDone]);
  return null;
}

/** A day that is not on screen still holds what was read before the signal went, until it has been read again. */
function useIsBehindOn(request) {
  const project = useProject();
  const days = [...new Set(datesTouchedBy(request, project.time_zone))].map((date) => dayQuery(project, date));
  const reads = useQueries({ queries: [closuresQuery(project.id), ...days] });
  const rereading = useIsFetching({ queryKey: projectKey(project.id, 'request', request.id) });
  return rereading > 0 || reads.some((read) => read.isStale);
}

function Landing({ request, onDone }) {
  const conflicts = useConflicts(request);
  const behind = useIsBehindOn(request);
  if (!conflicts || behind) return null;
  if (conflicts.length === 0) return <Settled onDone={onDone} />;

  function open() {
    router.push(projectPath(request.project_id, `requests/${request.id}`));
    onDone();
  }
  const text = `${nameOfRequest(request)} was sent, and landed on a conflict.`;
  return <Strip icon="warning" tone="warning" text={text} onPress={open} />;
}

/** Goes through the requests that were sent late, and stops at each one whose slot was taken until it is looked at. */
export function LateConflicts() {
  const [ids, setIds] = useRemembered(lateLandingsKey(useProject().id));
  return ids?.length ? <Check id={ids[0]} onDone={() => setIds(ids.slice(1))} /> : null;
}

function Check({ id, onDone }) {
  const request = useRequest(id).data;
  if (request === undefined) return null;
  return request && holdsSlot(request) ? <Landing request={request} onDone={onDone} /> : <Settled onDone={onDone} />;
}
