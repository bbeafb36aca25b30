import { router, useLocalSearchParams } from 'expo-router';
import { Refusal } from '#rules/failures';
import { toSite } from '#rules/time';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useCreateSeries } from '@/features/series/queries';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { useRequest } from '../queries';
import { useRequestWrites } from '../useRequestWrites';
import { openingAt, openingFrom } from './openings';
import { RequestForm } from './RequestForm';

function NewRequest({ link, copied }) {
  const project = useProject();
  const here = { project, site: useSite(), now: Date.now() };
  const { createRequest } = useRequestWrites();
  const createSeries = useCreateSeries();

  function save(fields, spans, tries) {
    if (!spans) return createRequest(fields, tries);
    if (tries.landed || tries.unanswered) throw new Refusal(409, 'maybe_saved');
    return createSeries(fields, spans);
  }

  function showOnCalendar(request) {
    const start = toSite(request.starts_at, project.time_zone);
    router.dismissTo(`${projectPath(project.id)}?date=${start.date}&at=${start.time}`);
  }

  return (
    <RequestForm
      title={copied ? 'Book again' : 'New request'}
      action="Send for approval"
      backTo={projectPath(project.id)}
      opening={copied ? openingFrom(copied, here) : openingAt(link, here)}
      onSave={save}
      onSaved={showOnCalendar}
    />
  );
}

function BookAgain({ requestId }) {
  const project = useProject();
  const query = useRequest(requestId);
  if (query.data) return <NewRequest copied={query.data} />;
  return (
    <TaskScreen title="Book again" backTo={projectPath(project.id)}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="help-circle-outline"
            title="There is no such booking to copy"
            text="Open one on the calendar, and choose Book again."
          />
        )}
      </Loaded>
    </TaskScreen>
  );
}

export function NewRequestScreen() {
  // A parameter that a link repeats arrives as a list.
  const link = Object.fromEntries(
    Object.entries(useLocalSearchParams()).map(([name, value]) => [name, [value].flat()[0]]),
  );
  return link.copy ? <BookAgain requestId={link.copy} /> : <NewRequest link={link} />;
}
