import { View } from 'react-native';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { BesideSidebar, SectionNotices } from '@/components/shell/SectionScreen';
import { useLayout } from '@/components/useLayout';
import { PlanBanner } from '@/features/billing/PlanBanner';
import { SyncStrip } from '@/features/sync/SyncStrip';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

const NOTICES = (
  <>
    <PlanBanner />
    <SyncStrip />
  </>
);

/** A project's screens, inside the sidebar and the top bar where there is room for them. */
export function ProjectFrame() {
  const { wide } = useLayout();
  return (
    <BesideSidebar value={wide}>
      <View className="flex-1 flex-row">
        {wide && <Sidebar />}
        <View className="flex-1">
          {wide && <TopBar />}
          <SectionNotices value={NOTICES}>
            <ScreenStack />
          </SectionNotices>
        </View>
      </View>
    </BesideSidebar>
  );
}
