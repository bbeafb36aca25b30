import { useQuery } from '@tanstack/react-query';
import { Unreachable } from '#rules/failures';
import { Loaded } from '@/components/Loaded';
import { SectionScreen } from '@/components/shell/SectionScreen';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { loadScreens } from './loadScreens';

// A query rather than React.lazy, which would remember a load that failed for want of a signal, and never try again.
const screensQuery = {
  queryKey: ['code', 'reports'],
  queryFn: () => loadScreens().catch((cause) => Promise.reject(new Unreachable(cause))),
  meta: { fleeting: true },
  staleTime: Infinity,
  structuralSharing: false,
};

/** The charts' code is fetched when a report is first opened. */
function OnDemand({ name, title }) {
  const project = useProject();
  const screens = useQuery(screensQuery);
  const Screen = screens.data?.[name];
  if (Screen) return <Screen title={title} />;
  return (
    <SectionScreen title={title} subtitle={project.name} backTo={projectPath(project.id, 'more')}>
      <Loaded query={screens} />
    </SectionScreen>
  );
}

export const ReportsRoute = adminsOnly(() => <OnDemand name="ReportsScreen" title="Reports" />);
export const CraneReportRoute = adminsOnly(() => <OnDemand name="CraneReportScreen" title="Crane report" />);
