import { Loaded } from '@/components/Loaded';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { useCode } from '@/store/useCode';

/** A browser fetches these screens when one is first opened. */
function OnDemand({ name, title }) {
  const screens = useCode('onlineScreens', () => import('./onlineScreens'));
  const Screen = screens.data?.[name];
  if (Screen) return <Screen />;
  return (
    <TaskScreen title={title} backTo="/">
      <Loaded query={screens} />
    </TaskScreen>
  );
}

export const ExportScreen = () => <OnDemand name="ExportScreen" title="Export" />;
export const ImportScreen = () => <OnDemand name="ImportScreen" title="Import" />;
export const NewProjectScreen = () => <OnDemand name="NewProjectScreen" title="New project" />;
export const ProjectDetailsScreen = () => <OnDemand name="ProjectDetailsScreen" title="Project details" />;
