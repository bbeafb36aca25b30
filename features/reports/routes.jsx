import { Loaded } from '@/components/Loaded';
import { SectionScreen } from '@/components/shell/SectionScreen';
import { adminsOnly } from '@/features/shell/adminsOnly';
import { useProject } from '@/store/project';
import { useCode } from '@/store/useCode';
import { projectPath } from '@/utils/navigation';
import { loadScreens } from './loadScreens';

/** The charts' code is fetched when a report is first opened. */
function OnDemand({ name, title }) {
  const project = useProject();
  const screens = useCode('reports', loadScreens);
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
