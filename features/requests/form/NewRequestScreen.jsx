import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { isDate, minutesOf, timeOf, toSite } from '#rules/time';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { useRequestWrites } from '../useRequestWrites';
import { valuesOf } from './formValues';
import { RequestForm } from './RequestForm';

/** An hour from the start of work or, today, from the next full hour. */
function likelySpan(project, wantedDate) {
  const now = toSite(Date.now(), project.time_zone);
  const date = isDate(wantedDate) ? wantedDate : now.date;
  const nextHour = date === now.date ? Math.min(Math.ceil(now.minutes / 60), 23) * 60 : 0;
  const start = Math.max(minutesOf(project.work_start), nextHour);
  return { date, start: timeOf(start), end: timeOf(start + 60) };
}

export function NewRequestScreen() {
  const { date } = useLocalSearchParams();
  const project = useProject();
  const { createRequest } = useRequestWrites();
  const [defaultValues] = useState(() => ({
    ...valuesOf({ company: project.company }, project),
    ...likelySpan(project, date),
  }));

  function showOnCalendar(request) {
    const start = toSite(request.starts_at, project.time_zone);
    router.dismissTo(`${projectPath(project.id)}?date=${start.date}&at=${start.time}`);
  }

  return (
    <RequestForm
      title="New request"
      action="Send for approval"
      backTo={projectPath(project.id)}
      defaultValues={defaultValues}
      onSave={createRequest}
      onSaved={showOnCalendar}
    />
  );
}
